import { Fragment, useState, type PropsWithChildren } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Layer } from '../../components/Layer';
import { useControllers } from '../../contexts/ControllersContext';
import { useObservable } from '../../hooks/useObservable';
import { LockScreen } from './LockScreen';

/** iOS presents the mail composer and share sheet above the app's root view, but below this overlay. */
const WindowCover = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/**
 * Mounts `children` only after the first unlock. A later lock hides them but keeps them mounted,
 * so half-typed input and a running sign-in survive.
 */
export function LockGate({ children }: PropsWithChildren) {
  const { lock } = useControllers();
  const { status } = useObservable(lock.state);
  const isUnlocked = status === 'unlocked';
  const [wasUnlocked, setWasUnlocked] = useState(isUnlocked);
  if (isUnlocked && !wasUnlocked) setWasUnlocked(true);

  return (
    <>
      <Layer isCovered={!isUnlocked}>
        {wasUnlocked && <Freeze freeze={status === 'locked'}>{children}</Freeze>}
      </Layer>
      {!isUnlocked && (
        <WindowCover>
          <LockScreen status={status} />
        </WindowCover>
      )}
    </>
  );
}
