import { t } from '@lingui/core/macro';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { useBlockRepeatTap } from '../../contexts/BlockRepeatTapContext';
import { useControllers } from '../../contexts/ControllersContext';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import type { LockState } from '../../controllers/lock/passcodeLock';
import { useBackButton } from '../../hooks/useBackButton';
import { RADII, SPACING } from '../../styles/tokens';
import { describeWrongPasscode, PasscodePad } from './PasscodePad';

function LockBadge() {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon name="lock-closed" size={26} />
    </View>
  );
}

function UnlockForm() {
  const { lock } = useControllers();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const blockRepeatTap = useBlockRepeatTap();

  async function submitPasscode(passcode: string) {
    if (!(await lock.verifyPasscode(passcode))) return describeWrongPasscode();
    blockRepeatTap();
    return undefined;
  }

  if (isHelpOpen) {
    return (
      <Card isPadded>
        <EmptyState
          title={t`Forgot your passcode?`}
          message={t`It can’t be reset. The only way back in is to delete Inchling and install it again, which erases the records on this phone. You can then restore a backup from Dropbox or a file.`}
        >
          <Button label={t`Back to the passcode`} onPress={() => setIsHelpOpen(false)} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      <LockBadge />
      <PasscodePad prompt={t`Enter your passcode`} isOnGradient onSubmit={submitPasscode} />
      <Button label={t`Forgot?`} variant="plain" onPress={() => setIsHelpOpen(true)} />
    </>
  );
}

export function LockScreen({ status }: Pick<LockState, 'status'>) {
  const styles = useStyles();
  const { lock } = useControllers();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  // The keyboard would stay above the lock, and the back button would act on the screens below it.
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(() => BackHandler.exitApp());

  return (
    <LinearGradient
      colors={[theme.headerStart, theme.headerEnd, theme.tint]}
      style={StyleSheet.absoluteFill}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + SPACING.sm, paddingBottom: insets.bottom + SPACING.sm },
        ]}
      >
        {status === 'covered' && <LockBadge />}
        {status === 'locked' && <UnlockForm />}
        {status === 'unreadable' && (
          <Card isPadded>
            <EmptyState
              title={t`Inchling stays locked`}
              message={t`The phone’s secure storage couldn’t be read. Your records are untouched. If trying again doesn’t help, restart the phone.`}
            >
              <Button label={t`Try again`} onPress={() => lock.loadPasscode()} />
            </EmptyState>
          </Card>
        )}
      </ScrollView>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((theme) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  badge: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: theme.card,
  },
}));
