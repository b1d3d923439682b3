import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { AddCard } from '../../components/AddCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ThemeContext } from '../../contexts/ThemeContext';
import { useRecords } from '../../hooks/useRecords';
import { APP_NAME } from '../../text/labels';
import { BackupNotices } from '../Backup/BackupNotices';
import { SettingsButton } from '../Settings/SettingsButton';
import { BabyCard } from './BabyCard';

export function BabyListScreen() {
  const navigation = useNavigation();
  const babies = useRecords((records) => records.babies);
  const addBaby = () => navigation.navigate('BabyEditor', {});

  return (
    <Screen title={APP_NAME} headerAction={<SettingsButton />}>
      <BackupNotices />
      {babies.map((baby) => (
        <ThemeContext key={baby.id} value={baby.theme}>
          <BabyCard baby={baby} />
        </ThemeContext>
      ))}
      {babies.length > 0 ? (
        <AddCard label={t`Add a baby`} onPress={addBaby} />
      ) : (
        <EmptyState
          title={t`Add your first baby`}
          message={t`Log weight, height and head size, and see them on the WHO and CDC curves. Everything stays on this phone.`}
        >
          <Button label={t`Add a baby`} icon="add" onPress={addBaby} />
          <Button
            label={t`Restore a backup`}
            variant="plain"
            onPress={() => navigation.navigate('Backup')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
