import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { getCorrectionDays } from '../../growth/age';
import type { Baby } from '../../records/schemas';
import { COLORS } from '../../styles/themes';
import { SPACING } from '../../styles/tokens';

export function SiblingLegend({ sibling }: { sibling: Baby }) {
  const baby = useCurrentBaby();
  return (
    <View style={styles.legend}>
      <View style={styles.item}>
        <View style={styles.solidSwatch} />
        <AppText size="caption" weight="semibold" style={styles.name}>
          {baby.name}
        </AppText>
      </View>
      <View style={styles.item}>
        <View style={styles.dash} />
        <View style={styles.dash} />
        <AppText size="caption" weight="semibold" style={styles.name}>
          {sibling.name}, by {getCorrectionDays(sibling) > 0 ? 'corrected age' : 'age'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.md,
  },
  item: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
  solidSwatch: { width: 18, height: 3, backgroundColor: COLORS.babyLine },
  dash: { width: 7, height: 2, backgroundColor: COLORS.siblingLine },
});
