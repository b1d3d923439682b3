import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CountField } from '../../components/CountField';
import { ListRow } from '../../components/ListRow';
import { ResponsiveRow } from '../../components/ResponsiveRow';
import { Section } from '../../components/Section';
import { Toggle } from '../../components/Toggle';
import { SPACING } from '../../styles/tokens';
import { isDraftPreterm } from './babyDraft';
import type { BabyForm } from './useBabyForm';

export function GestationSection({ form: { draft, updateDraft, errors } }: { form: BabyForm }) {
  const isPreterm = isDraftPreterm(draft);
  return (
    <Section
      label="Born at (optional)"
      error={errors.gestationWeeks ?? errors.gestationDays}
      hint={
        isPreterm ? undefined : 'Weeks of pregnancy. It matters for babies born before 37 weeks.'
      }
    >
      <ResponsiveRow style={styles.row}>
        <CountField
          label="Gestation weeks"
          unit="weeks"
          value={draft.gestationWeeksText}
          onChangeText={(gestationWeeksText) => updateDraft({ gestationWeeksText })}
        />
        <CountField
          label="Gestation days"
          unit="days"
          value={draft.gestationDaysText}
          onChangeText={(gestationDaysText) => updateDraft({ gestationDaysText })}
        />
      </ResponsiveRow>
      {isPreterm && (
        <Card>
          <ListRow
            title="Use corrected age"
            subtitle="Percentiles count from the due date until age two"
            trailing={
              <Toggle
                label="Use corrected age"
                isOn={draft.usesCorrectedAge}
                onChange={(usesCorrectedAge) => updateDraft({ usesCorrectedAge })}
              />
            }
          />
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.lg },
});
