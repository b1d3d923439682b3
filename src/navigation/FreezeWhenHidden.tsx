import { useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Freeze } from 'react-freeze';

export interface FreezeWhenHiddenProps extends PropsWithChildren {
  route: { key: string };
  isEnabled?: boolean;
}

/**
 * A screen layout that keeps a hidden screen's state but stops it from rendering. A change then
 * costs only the visible screen, and FlashList never measures its rows under `display: none`, where
 * it would find them empty and render all of them.
 */
export function FreezeWhenHidden({ route, isEnabled = true, children }: FreezeWhenHiddenProps) {
  const isCurrent = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  return <Freeze freeze={isEnabled && !isCurrent}>{children}</Freeze>;
}
