import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../styles/tokens';

export function SummaryRow({ title, summary }: { title: string; summary: string }) {
  return (
    <View accessible style={styles.row}>
      <AppText weight="semibold">{title}</AppText>
      <AppText color="softInk">{summary}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, padding: SPACING.md },
});
