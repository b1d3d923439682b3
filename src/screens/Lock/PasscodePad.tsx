import { plural, t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useServices } from '../../contexts/ServicesContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { PASSCODE_LENGTH } from '../../controllers/lock/passcode';
import { useAnimation } from '../../hooks/useAnimation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useReportError } from '../../hooks/useReportError';
import { RADII, SPACING } from '../../styles/tokens';
import { Keypad } from './Keypad';
import { useLockoutSeconds } from './useLockoutSeconds';

export const describeWrongPasscode = () => t`Wrong passcode. Try again.`;

const SHAKE_DURATION_MS = 600;
const SHAKE_KEYFRAMES = {
  inputRange: [0, 0.25, 0.55, 0.8, 0.93, 1],
  outputRange: [0, -14, 14, -9, 5, 0],
};

interface PasscodePadProps {
  prompt: string;
  isOnGradient?: boolean;
  /** Resolves to a user-facing message if the passcode is refused. */
  onSubmit(passcode: string): Promise<string | undefined>;
}

export function PasscodePad({ prompt, isOnGradient, onSubmit }: PasscodePadProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const reportError = useReportError();
  const lockoutSeconds = useLockoutSeconds();
  const [digits, setDigits] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [shakeProgress, animateShake] = useAnimation(0);
  const isLockedOut = lockoutSeconds > 0;
  useAnnouncement(isLockedOut ? t`Too many wrong tries. Wait before trying again.` : errorMessage);

  useEffect(() => {
    if (!errorMessage) return;
    haptics.playFeedback('error');
    shakeProgress.setValue(0);
    animateShake(1, SHAKE_DURATION_MS);
  }, [errorMessage, haptics, shakeProgress, animateShake]);

  async function appendDigit(digit: string) {
    if (digits.length === PASSCODE_LENGTH) return;
    const passcode = digits + digit;
    setDigits(passcode);
    setErrorMessage(undefined);
    if (passcode.length < PASSCODE_LENGTH) return;
    setErrorMessage(await onSubmit(passcode).catch((error) => reportError('secureStorage', error)));
    setDigits('');
  }

  return (
    <View style={styles.pad}>
      <AppText role="heading" size="title" weight="bold" align="center">
        {prompt}
      </AppText>
      <Animated.View
        accessible
        role="img"
        aria-label={t`${{ count: digits.length }} of ${PASSCODE_LENGTH} digits entered`}
        style={[
          styles.dots,
          { transform: [{ translateX: shakeProgress.interpolate(SHAKE_KEYFRAMES) }] },
        ]}
      >
        {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
        ))}
      </Animated.View>
      <AppText role="status" weight="semibold" align="center" style={styles.message}>
        {isLockedOut
          ? plural(lockoutSeconds, {
              one: 'Too many tries. Wait # second.',
              other: 'Too many tries. Wait # seconds.',
            })
          : errorMessage}
      </AppText>
      <Keypad
        isDisabled={isLockedOut}
        isOnGradient={isOnGradient}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  pad: { alignItems: 'center', gap: SPACING.lg },
  dots: { flexDirection: 'row', gap: 18 },
  dot: {
    width: 16,
    height: 16,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: theme.primary,
  },
  filledDot: { backgroundColor: theme.primary },
  message: { minHeight: 20 },
}));
