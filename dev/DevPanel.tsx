import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../src/components/Card';
import { IconButton } from '../src/components/IconButton';
import { createOptions } from '../src/components/options';
import { Section } from '../src/components/Section';
import { Segments } from '../src/components/Segments';
import { useObservable } from '../src/hooks/useObservable';
import { RAISED_SHADOW, SPACING } from '../src/styles/tokens';
import { CONDITION_CHOICES, conditions, updateConditions, type Conditions } from './conditions';

const CONDITION_NAMES = Object.keys(CONDITION_CHOICES) as (keyof Conditions)[];

/** Sets the conditions that the stand-ins simulate. */
export function DevPanel() {
  const values = useObservable(conditions);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.container}>
      <IconButton
        icon={isOpen ? 'close' : 'construct-outline'}
        label="Dev panel"
        onPress={() => setIsOpen(!isOpen)}
        style={[styles.raised, styles.toggle]}
      />
      {isOpen && (
        <Card isPadded style={[styles.raised, styles.panel]}>
          {CONDITION_NAMES.map((name) => (
            <Section key={name} label={name}>
              <Segments
                label={name}
                options={createOptions<string>(CONDITION_CHOICES[name])}
                value={values[name]}
                onSelect={(value) => updateConditions({ [name]: value })}
              />
            </Section>
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  raised: { boxShadow: RAISED_SHADOW },
  // Clears the app's Settings button on a phone-sized window.
  toggle: { marginRight: 56 },
  panel: { width: 290 },
});
