import { t } from '@lingui/core/macro';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { listStandardOptions } from '../../components/options';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { Toggle } from '../../components/Toggle';
import { applyWho2007Setting } from '../../growth/tableSelection';
import type { StandardChoice } from '../../growth/types';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import { useSetting } from '../../hooks/useRecords';

function describeStandardChoice(choice: StandardChoice): string {
  return {
    auto: t`WHO under two years and CDC from two. Head size returns to WHO from three to five. Before the due date, INTERGROWTH-21st.`,
    WHO: t`WHO covers birth to five years. Before the due date, INTERGROWTH-21st.`,
    'WHO+2007': t`WHO to five years, then WHO 2007. Before the due date, INTERGROWTH-21st.`,
    CDC: t`CDC covers two to twenty years, and head size from birth to three.`,
  }[choice];
}

export function StandardSection() {
  const defaultSource = useSetting('defaultSource');
  const usesWho2007 = useSetting('usesWho2007');
  const changeSettings = useChangeSettings();
  const who2007Label = t`WHO 2007 after age five`;

  return (
    <Section
      label={t`Growth standard`}
      hint={describeStandardChoice(applyWho2007Setting(defaultSource, usesWho2007))}
    >
      <Segments
        label={t`Growth standard`}
        options={listStandardOptions()}
        value={defaultSource}
        onSelect={(value) => changeSettings({ defaultSource: value })}
      />
      <Card>
        <ListRow
          title={who2007Label}
          subtitle={t`Where WHO is chosen: height and BMI to 19 years, weight to 10`}
          trailing={
            <Toggle
              label={who2007Label}
              isOn={usesWho2007}
              onChange={(isOn) => changeSettings({ usesWho2007: isOn })}
            />
          }
        />
      </Card>
    </Section>
  );
}
