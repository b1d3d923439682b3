import { t } from '@lingui/core/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { SPACING } from '../../styles/tokens';
import { SettingsButton } from '../Settings/SettingsButton';
import { BabyPill } from './BabyPill';
import { LatestValues } from './LatestValues';

export function DashboardHeader() {
  const navigation = useNavigation();
  return (
    <Header>
      <View style={styles.row}>
        <IconButton
          icon="arrow-back"
          label={t`Back`}
          variant="header"
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
        <BabyPill />
        <SettingsButton />
      </View>
      <LatestValues />
    </Header>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
