import { t } from '@lingui/core/macro';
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
      label={t`Born at (optional)`}
      error={errors.gestationWeeks ?? errors.gestationDays}
      hint={
        isPreterm ? undefined : t`Weeks of pregnancy. It matters for babies born before 37 weeks.`
      }
    >
      <ResponsiveRow style={styles.row}>
        <CountField
          label={t`Gestation weeks`}
          unit={t`weeks`}
          value={draft.gestationWeeksText}
          isInvalid={errors.gestationWeeks !== undefined}
          onChangeText={(gestationWeeksText) => updateDraft({ gestationWeeksText })}
        />
        <CountField
          label={t`Gestation days`}
          unit={t`days`}
          value={draft.gestationDaysText}
          isInvalid={errors.gestationDays !== undefined}
          onChangeText={(gestationDaysText) => updateDraft({ gestationDaysText })}
        />
      </ResponsiveRow>
      {isPreterm && (
        <Card>
          <ListRow
            title={t`Use corrected age`}
            subtitle={t`Percentiles count from the due date until age two`}
            trailing={
              <Toggle
                label={t`Use corrected age`}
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
