import { t } from '@lingui/core/macro';
import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { FONT_FAMILIES, TEXT_SIZES } from '../../styles/tokens';
import { MAX_FONT_SCALE } from '../AppText';

interface NumberInputProps extends TextInputProps {
  ref: Ref<TextInput>;
  /** Gives the keyboard a next key; without it, the key closes the keyboard. */
  onNext: (() => void) | undefined;
}

export function NumberInput({ onNext, ...inputProps }: NumberInputProps) {
  const styles = useStyles();
  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      cursorColor={useTheme().primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      enterKeyHint={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      inputAccessoryViewButtonLabel={onNext ? t`Next` : t`Done`}
      onSubmitEditing={onNext}
      {...inputProps}
      style={styles.input}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: theme.ink,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TEXT_SIZES.title.fontSize,
    textAlign: 'right',
  },
}));
