import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useControllers } from '../../contexts/ControllersContext';
import { useObservable } from '../../hooks/useObservable';
import { LockScreen } from './LockScreen';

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
      <View
        aria-hidden={!isUnlocked}
        collapsable={false}
        style={[styles.content, status === 'locked' && styles.hidden]}
      >
        {wasUnlocked && children}
      </View>
      {!isUnlocked && <LockScreen status={status} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // Merely covered controls could still be reached with a hardware keyboard.
  hidden: { display: 'none' },
});
