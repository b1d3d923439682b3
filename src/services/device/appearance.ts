import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';
import { DARK_THEMES, THEMES } from '../../styles/themes';
import type { Services } from '../services';

export const applyAppearance: Services['applyAppearance'] = async (appearance, colorScheme) => {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  if (Platform.OS === 'android') NavigationBar.setStyle('auto');
  await setBackgroundColorAsync((colorScheme === 'dark' ? DARK_THEMES : THEMES).blue.page);
};
