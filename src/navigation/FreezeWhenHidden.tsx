import type { NavigationState } from '@react-navigation/native';
import { createContext, useContext, type PropsWithChildren } from 'react';
import { Offscreen } from '../components/Offscreen';

const CurrentRouteKeyContext = createContext<string | undefined>(undefined);

/**
 * The navigator `layout` that `FreezeWhenHidden` needs. It provides the state being rendered,
 * whereas `useNavigationState` lags when a screen is selected through the parent's params.
 */
export function provideCurrentRoute({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>) {
  return (
    <CurrentRouteKeyContext value={state.routes[state.index]?.key}>
      {children}
    </CurrentRouteKeyContext>
  );
}

export interface FreezeWhenHiddenProps extends PropsWithChildren {
  route: { key: string };
}

/**
 * A screen layout that keeps a hidden screen's state but stops it from rendering. A change then
 * costs only the visible screen, and FlashList never measures its rows under `display: none`, where
 * it would find them empty and render all of them.
 */
export function FreezeWhenHidden({ route, children }: FreezeWhenHiddenProps) {
  const isCurrent = useContext(CurrentRouteKeyContext) === route.key;
  return <Offscreen isHidden={!isCurrent}>{children}</Offscreen>;
}
