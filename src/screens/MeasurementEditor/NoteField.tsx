import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../records/limits';
import { TEXT_SIZES } from '../../styles/tokens';

/** The remaining length is shown from this value down. */
const COUNTDOWN_LENGTH = 30;

export function NoteField({ note, onChange }: { note: string; onChange(note: string): void }) {
  const remainingCount = MAX_NOTE_LENGTH - note.length;

  return (
    <View>
      <TextField
        label={t`Note`}
        placeholder={t`Add a note`}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={onChange}
        style={styles.note}
      />
      {remainingCount <= COUNTDOWN_LENGTH && (
        <AppText
          role="status"
          size="caption"
          color={remainingCount > 0 ? 'softInk' : 'notice'}
          align="right"
        >
          {plural(remainingCount, { one: '# character left', other: '# characters left' })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 60, fontSize: TEXT_SIZES.body.fontSize, verticalAlign: 'top' },
});
