import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useControllers } from '../contexts/ControllersContext';
import { useServices } from '../contexts/ServicesContext';
import { ColorSchemeContext, ThemeContext } from '../contexts/ThemeContext';
import { useSetting } from '../hooks/useRecords';

/** Applies the theme and the light or dark appearance of the settings. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const { applyAppearance } = useServices();
  const { errorLog } = useControllers();
  const themeName = useSetting('theme');
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    applyAppearance(appearance, colorScheme).catch((error) => errorLog.logError('render', error));
  }, [applyAppearance, appearance, colorScheme, errorLog]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeContext value={themeName}>{children}</ThemeContext>
    </ColorSchemeContext>
  );
}
