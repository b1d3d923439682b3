import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../styles/tokens';

export function SummaryRow({ title, summary }: { title: string; summary: string }) {
  return (
    <View accessible style={styles.row}>
      <AppText weight="semibold">{title}</AppText>
      {summary.split('\n').map((line, index) => (
        <AppText key={index} size="caption" color="softInk">
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, padding: SPACING.md },
});
