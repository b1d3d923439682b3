import type { PropsWithChildren } from 'react';
import { Appearance } from 'react-native';
import { ColorSchemeContext } from '../../src/contexts/ThemeContext';
import { ObservableValue } from '../../src/controllers/observableValue';
import { useObservable } from '../../src/hooks/useObservable';
import type { Services } from '../../src/services/services';
import type { ColorScheme } from '../../src/styles/themes';

const appColorScheme = new ObservableValue<ColorScheme>(
  Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
);

export const applyStandInAppearance: Services['applyAppearance'] = async (
  _appearance,
  colorScheme,
) => {
  document.documentElement.style.colorScheme = colorScheme;
  appColorScheme.setValue(colorScheme);
};

/** Gives the stand-ins outside the app's tree the app's color scheme. */
export function StandInColorScheme({ children }: PropsWithChildren) {
  return <ColorSchemeContext value={useObservable(appColorScheme)}>{children}</ColorSchemeContext>;
}
