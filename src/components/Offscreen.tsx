import { Activity, type PropsWithChildren } from 'react';
import { Freeze } from 'react-freeze';

/**
 * While `isHidden`, keeps the state of `children` but neither shows nor renders them. `Activity`
 * alone would still render them. `Freeze` alone suspends, and two suspended boundaries can retry
 * each other without end, whereas React schedules no retry inside a hidden `Activity`.
 */
export function Offscreen({ isHidden, children }: PropsWithChildren<{ isHidden: boolean }>) {
  return (
    <Activity mode={isHidden ? 'hidden' : 'visible'}>
      <Freeze freeze={isHidden}>{children}</Freeze>
    </Activity>
  );
}
