import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../../styles/tokens';
import { Button } from '../Button';

const listFractions = () => [
  { character: '¼', accessibleName: t`One quarter` },
  { character: '½', accessibleName: t`One half` },
  { character: '¾', accessibleName: t`Three quarters` },
];

interface FractionKeysProps {
  /** The field's text; its fraction is shown as selected. */
  text: string;
  onPress(fraction: string): void;
}

export function FractionKeys({ text, onPress }: FractionKeysProps) {
  return (
    <View style={styles.keys}>
      {listFractions().map(({ character, accessibleName }) => (
        <Button
          key={character}
          label={character}
          aria-label={accessibleName}
          variant={text.endsWith(character) ? 'primary' : 'secondary'}
          onPress={() => onPress(character)}
          style={styles.key}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', gap: SPACING.sm },
  key: { flex: 1, minHeight: TOUCH_TARGET },
});
