import { t } from '@lingui/core/macro';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Toggle } from '../../components/Toggle';
import { UnitSegments } from '../../components/UnitSegments';
import { useFormatter } from '../../contexts/FormatterContext';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import { useSetting } from '../../hooks/useRecords';

const EXAMPLE_WEIGHT_KG = 3.456;

export function UnitSection() {
  const hasPreciseWeights = useSetting('preciseWeights');
  const weight = useFormatter()
    .withOptions({ preciseWeights: true })
    .formatValue('weight', EXAMPLE_WEIGHT_KG);
  const changeSettings = useChangeSettings();

  return (
    <Section label={t`Units`}>
      <UnitSegments />
      <Card>
        <ListRow
          icon="scale-outline"
          title={t`Precise weights`}
          subtitle={t`Such as ${weight}`}
          trailing={
            <Toggle
              label={t`Precise weights`}
              isOn={hasPreciseWeights}
              onChange={(preciseWeights) =>
                changeSettings({ preciseWeights, hasChosenPrecision: true })
              }
            />
          }
        />
      </Card>
    </Section>
  );
}
