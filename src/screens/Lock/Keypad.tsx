import { t } from '@lingui/core/macro';
import { useWindowDimensions, View } from 'react-native';
import { AppText, MAX_BAR_FONT_SCALE } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { RADII, SPACING } from '../../styles/tokens';

const DIGIT_ROWS = ['123', '456', '789'];
const LARGE_KEYS_MIN_HEIGHT = 700;

interface KeypadProps {
  isDisabled: boolean;
  isOnGradient?: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function Keypad({ isDisabled, isOnGradient, onDigit, onDelete }: KeypadProps) {
  const styles = useStyles();
  const keyStyle = [
    styles.key,
    useWindowDimensions().height < LARGE_KEYS_MIN_HEIGHT && styles.smallKey,
  ];

  const renderKey = (digit: string) => (
    <Touchable
      key={digit}
      disabled={isDisabled}
      onPress={() => onDigit(digit)}
      style={[keyStyle, isOnGradient ? styles.translucent : styles.tinted]}
    >
      <AppText size="heading" weight="semibold" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderKey)}
        </View>
      ))}
      <View style={styles.row}>
        {renderKey('0')}
        <Touchable
          aria-label={t`Delete digit`}
          disabled={isDisabled}
          onPress={onDelete}
          style={keyStyle}
        >
          <Icon name="backspace-outline" size={26} color="ink" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  keypad: { gap: SPACING.md },
  row: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.xl },
  key: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  smallKey: { width: 60, height: 60 },
  translucent: { backgroundColor: theme.translucentCard },
  tinted: { backgroundColor: theme.tint },
}));
