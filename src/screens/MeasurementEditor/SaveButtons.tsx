import { useWindowDimensions, View } from 'react-native';
import { AppText, MAX_BAR_FONT_SCALE } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { RADII, SPACING } from '../../styles/tokens';

/** Below this window height, or above a keyboard, the two buttons share one row. */
const STACKED_MIN_HEIGHT = 700;

export interface SaveAction {
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export function SaveButtons({
  primary,
  secondary,
}: {
  primary: SaveAction;
  secondary: SaveAction | undefined;
}) {
  const { height } = useWindowDimensions();
  const isShort = useIsKeyboardVisible() || height < STACKED_MIN_HEIGHT;
  const styles = useStyles();

  if (!secondary) return <Button {...primary} />;
  if (!isShort) {
    return (
      <View style={styles.column}>
        <Button {...primary} />
        <Button {...secondary} variant="plain" />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Button {...primary} style={styles.primary} />
      <Touchable disabled={secondary.disabled} onPress={secondary.onPress} style={styles.secondary}>
        <AppText
          size="caption"
          weight="semibold"
          color="primary"
          align="center"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {secondary.label}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  column: { gap: SPACING.xs },
  row: { flexDirection: 'row-reverse', gap: SPACING.sm },
  primary: { flex: 1, paddingHorizontal: SPACING.sm },
  secondary: {
    width: '42%',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: theme.tint,
  },
}));
