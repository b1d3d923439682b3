import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton';

export function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label={t`Settings`}
      variant="header"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
