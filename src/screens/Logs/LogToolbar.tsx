import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { AppText, MAX_BAR_FONT_SCALE } from '../../components/AppText';
import { createOptions } from '../../components/options';
import { Segments } from '../../components/Segments';
import { Touchable } from '../../components/Touchable';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useDisplay } from '../../contexts/DisplayContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { Settings } from '../../records/schemas';
import { RADII, SPACING, TOUCH_TARGET } from '../../styles/tokens';
import { useExportSheet } from '../Export/useExportSheet';
import { useCsvImport } from '../Import/useCsvImport';

export const GROUPINGS = ['date', 'type'] as const;

function ToolbarButton({ label, onPress }: { label: string; onPress(): void }) {
  const styles = useStyles();
  const { isNarrow } = useDisplay();
  return (
    <Touchable onPress={onPress} style={[styles.button, isNarrow && styles.narrowButton]}>
      <AppText
        size={isNarrow ? 'caption' : 'body'}
        weight="semibold"
        color="primary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface LogToolbarProps {
  grouping: Settings['logGrouping'];
  onGroupingChange(grouping: Settings['logGrouping']): void;
}

export function LogToolbar({ grouping, onGroupingChange }: LogToolbarProps) {
  const styles = useStyles();
  const baby = useCurrentBaby();
  const openExportSheet = useExportSheet();
  const importCsv = useCsvImport(baby);
  const { hasLargeText } = useDisplay();

  return (
    <View style={styles.toolbar}>
      <Segments
        label={t`Grouping`}
        options={createOptions(GROUPINGS, { date: t`By date`, type: t`By type` })}
        value={grouping}
        onSelect={onGroupingChange}
        style={hasLargeText ? styles.fullWidth : styles.segments}
      />
      <ToolbarButton label={t`Import`} onPress={importCsv} />
      <ToolbarButton label={t`Export`} onPress={openExportSheet} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  segments: { flex: 1 },
  fullWidth: { width: '100%' },
  button: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: theme.tint,
  },
  narrowButton: { paddingHorizontal: SPACING.sm },
}));
