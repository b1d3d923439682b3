import { t } from '@lingui/core/macro';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { SPACING } from '../../styles/tokens';

/** Below this window height, or above a keyboard, the two buttons share one row. */
const STACKED_MIN_HEIGHT = 700;

interface SaveButtonsProps {
  /** True after "Save and add another", until something is typed. */
  isBetweenMeasurements: boolean;
  onSave(): void;
  /** Undefined when editing a stored measurement. */
  onSaveAndAdd: (() => void) | undefined;
}

export function SaveButtons({ isBetweenMeasurements, onSave, onSaveAndAdd }: SaveButtonsProps) {
  const { height } = useWindowDimensions();
  const isShort = useIsKeyboardVisible() || height < STACKED_MIN_HEIGHT;
  return (
    <View style={isShort ? styles.row : styles.column}>
      <Button
        label={isBetweenMeasurements ? t`Done` : t`Save`}
        onPress={onSave}
        style={styles.save}
      />
      {onSaveAndAdd && (
        <Button
          label={t`Save and add another`}
          variant={isShort ? 'secondary' : 'plain'}
          isCompact={isShort}
          disabled={isBetweenMeasurements}
          onPress={onSaveAndAdd}
          style={styles.saveAndAdd}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.xs },
  row: { flexDirection: 'row-reverse', gap: SPACING.sm },
  save: { flexGrow: 1 },
  saveAndAdd: { flexShrink: 1 },
});
