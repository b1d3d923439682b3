import { t } from '@lingui/core/macro';
import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, StyleSheet, type ScrollView, type TextInput } from 'react-native';
import { TextField } from '../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../records/limits';
import { TEXT_SIZES } from '../../styles/tokens';
import type { MeasurementForm } from './useMeasurementForm';

interface NoteFieldProps {
  form: MeasurementForm;
  /** The scroll view at whose end the field lies. */
  scrollRef: RefObject<ScrollView | null>;
}

export function NoteField({ form, scrollRef }: NoteFieldProps) {
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    // The sheet shrinks after the focus event if the keyboard was not already open.
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (inputRef.current?.isFocused()) scrollRef.current?.scrollToEnd();
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return (
    <TextField
      ref={inputRef}
      label={t`Note`}
      placeholder={t`Add a note`}
      multiline
      maxLength={MAX_NOTE_LENGTH}
      value={form.note}
      onChangeText={form.setNote}
      onFocus={() => scrollRef.current?.scrollToEnd()}
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 60, fontSize: TEXT_SIZES.body.fontSize, verticalAlign: 'top' },
});
