import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A field's error. Renders nothing without `message`. */
export function ErrorText({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color="error" />
      <AppText role="alert" size="caption" weight="semibold" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  message: { flexShrink: 1 },
});
