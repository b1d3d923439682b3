import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useNow } from '../../contexts/TodayContext';
import { MEASURE_KEYS, MEASURES } from '../../growth/types';
import { countDaysLeft, getDeletedValues } from '../../records/recentlyDeleted';
import type { DeletedItem } from '../../records/schemas';
import { SPACING } from '../../styles/tokens';
import { Formatter } from '../../text/formatter';
import { getIndicatorLabel } from '../../text/labels';

function getItemTitle({ fields, measurement }: DeletedItem, formatter: Formatter): string {
  const date = formatter.formatDate(measurement.date);
  if (!fields) return t`Entry of ${date}`;
  const isMoved = fields.includes('date') || fields.includes('babyId');
  return isMoved ? t`Entry of ${date}, before it was moved` : t`Part of the entry of ${date}`;
}

function listContents(item: DeletedItem, formatter: Formatter): string[] {
  const values = getDeletedValues(item);
  const lines = MEASURES.flatMap((measure) => {
    const value = values[MEASURE_KEYS[measure]];
    return value === undefined
      ? []
      : `${getIndicatorLabel(measure)} ${formatter.formatValue(measure, value)}`;
  });
  return values.note === undefined ? lines : [...lines, values.note];
}

interface DeletedItemRowProps {
  item: DeletedItem;
  onRestore(): void;
  onErase(): void;
}

export function DeletedItemRow({ item, onRestore, onErase }: DeletedItemRowProps) {
  const formatter = useFormatter().withOptions({ preciseWeights: true });
  const { hasLargeText } = useDisplay();
  const daysLeft = countDaysLeft(item, useNow().toISOString());
  const title = getItemTitle(item, formatter);
  const contents = listContents(item, formatter).join(' · ');
  const description = `${title}, ${contents}`;

  return (
    <View style={styles.row}>
      <AppText weight="semibold">{title}</AppText>
      {contents !== '' && <AppText>{contents}</AppText>}
      <View style={styles.actions}>
        <AppText
          size="caption"
          color="softInk"
          style={hasLargeText ? styles.largeTextExpiry : styles.expiry}
        >
          {plural(daysLeft, { one: '# day left', other: '# days left' })}
        </AppText>
        <IconButton
          icon="trash-outline"
          label={t`Erase: ${description}`}
          variant="plain"
          onPress={onErase}
        />
        <Button
          label={t`Restore`}
          aria-label={t`Restore: ${description}`}
          variant="secondary"
          isCompact
          onPress={onRestore}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, padding: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  expiry: { flex: 1 },
  largeTextExpiry: { marginRight: 'auto' },
});
