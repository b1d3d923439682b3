import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import { useControllers } from '../../contexts/ControllersContext';
import type { Measurement } from '../../records/schemas';

/** Returns a function that shows an entry, marked, in its baby's log. Use it inside an overlay. */
export function useShowSavedEntry() {
  const navigation = useNavigation();
  const { highlight } = useControllers();

  function isLogShown(babyId: string): boolean {
    const route = navigation.getState()?.routes.at(-1);
    if (route?.name !== 'Dashboard' || !route.params || !('babyId' in route.params)) return false;
    return (
      route.params.babyId === babyId && (getFocusedRouteNameFromRoute(route) ?? 'Logs') === 'Logs'
    );
  }

  return ({ id, babyId }: Measurement) => {
    highlight.highlightEntry(id);
    // Navigating to the current screen would render both navigators again.
    if (!isLogShown(babyId))
      navigation.navigate('Dashboard', { babyId, screen: 'Logs' }, { pop: true });
  };
}
