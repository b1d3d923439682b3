import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import { useSetHighlightedId } from '../../contexts/HighlightContext';
import type { Measurement } from '../../records/schemas';

/** Returns a function that shows a measurement, marked, in its baby's log. Use it inside an overlay. */
export function useShowSavedMeasurement() {
  const navigation = useNavigation();
  const setHighlightedId = useSetHighlightedId();

  function isLogShown(babyId: string): boolean {
    const route = navigation.getState()?.routes.at(-1);
    if (route?.name !== 'Dashboard' || !route.params || !('babyId' in route.params)) return false;
    const tabName = getFocusedRouteNameFromRoute(route) ?? 'Logs';
    return route.params.babyId === babyId && tabName === 'Logs';
  }

  return ({ id, babyId }: Measurement) => {
    setHighlightedId(id);
    // Navigating to the current screen would render both navigators again.
    if (!isLogShown(babyId))
      navigation.navigate('Dashboard', { babyId, screen: 'Logs' }, { pop: true });
  };
}
