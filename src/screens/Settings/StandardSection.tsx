import { t } from '@lingui/core/macro';
import { createOptions } from '../../components/options';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { STANDARD_CHOICES, type StandardChoice } from '../../growth/types';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import { useSetting } from '../../hooks/useRecords';

function describeStandardChoice(choice: StandardChoice): string {
  return {
    auto: t`WHO under two years and CDC from two. Head size returns to WHO from three to five.`,
    WHO: t`WHO covers birth to five years.`,
    CDC: t`CDC covers two to twenty years, and head size from birth to three.`,
  }[choice];
}

export function StandardSection() {
  const choice = useSetting('defaultSource');
  const changeSettings = useChangeSettings();

  return (
    <Section label={t`Growth standard`} hint={describeStandardChoice(choice)}>
      <Segments
        label={t`Growth standard`}
        options={createOptions(STANDARD_CHOICES, { auto: t`Auto`, WHO: t`WHO`, CDC: t`CDC` })}
        value={choice}
        onSelect={(defaultSource) => changeSettings({ defaultSource })}
      />
    </Section>
  );
}
