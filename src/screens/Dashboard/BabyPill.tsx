import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AddCard } from '../../components/AddCard';
import { AppText, MAX_BAR_FONT_SCALE } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { BabyChooserSheet } from '../../components/BabyChooserSheet';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useDisplay } from '../../contexts/DisplayContext';
import { useOpenOverlay, useOverlay } from '../../contexts/OverlayContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useToday } from '../../contexts/TodayContext';
import { useRecords } from '../../hooks/useRecords';
import { RADII, SPACING, TOUCH_TARGET } from '../../styles/tokens';
import { formatAge, formatCorrectedAge } from '../../text/ageText';
import { getShortName } from '../../text/babyNames';

function BabySwitcherSheet({ currentBabyId }: { currentBabyId: string }) {
  const navigation = useNavigation();
  const { closeOverlay } = useOverlay();
  const babies = useRecords((records) => records.babies);

  function openBabyEditor(babyId?: string) {
    closeOverlay();
    navigation.navigate('BabyEditor', { babyId });
  }

  return (
    <BabyChooserSheet
      title={t`Your babies`}
      babies={babies}
      onSelect={({ id }) => navigation.navigate('Dashboard', { babyId: id })}
      renderTrailing={({ id, name }) => (
        <>
          {id === currentBabyId && <Icon name="checkmark-circle" />}
          <IconButton
            icon="create-outline"
            label={t`Edit ${name}`}
            onPress={() => openBabyEditor(id)}
          />
        </>
      )}
    >
      <AddCard label={t`Add a baby`} onPress={() => openBabyEditor()} />
    </BabyChooserSheet>
  );
}

export function BabyPill() {
  const styles = useStyles();
  const baby = useCurrentBaby();
  const openOverlay = useOpenOverlay();
  const { isNarrow } = useDisplay();
  const babies = useRecords((records) => records.babies);
  const today = useToday();
  const age = formatCorrectedAge(baby, today, 'short') ?? formatAge(baby.birthDate, today);
  return (
    <Touchable
      aria-label={t`${{ name: baby.name }}, ${age}. Switch or edit baby`}
      onPress={() => openOverlay(<BabySwitcherSheet currentBabyId={baby.id} />)}
      style={[styles.pill, isNarrow && styles.pillWithoutAvatar]}
    >
      {!isNarrow && <Avatar baby={baby} />}
      <View style={styles.text}>
        <AppText weight="semibold" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {getShortName(baby, babies)}
        </AppText>
        <AppText size="caption" color="softInk" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {age}
        </AppText>
      </View>
      <Icon name="chevron-down" size={18} color="ink" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  pill: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    marginRight: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingRight: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: theme.card,
  },
  pillWithoutAvatar: { paddingLeft: SPACING.lg },
  text: { flexShrink: 1 },
}));
