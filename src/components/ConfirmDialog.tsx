import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useOpenOverlay, useOverlay } from '../contexts/OverlayContext';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Question {
  title: string;
  message?: string;
  details?: ReactNode;
  cancelLabel?: string;
}

export interface Choice<Value> {
  label: string;
  value: Value;
  variant?: 'primary' | 'secondary' | 'destructive';
}

interface Confirmation extends Question {
  confirmLabel: string;
  isDestructive?: boolean;
}

export function getDiscardConfirmation(): Confirmation {
  return {
    title: t`Discard changes?`,
    message: t`What you entered hasn’t been saved.`,
    confirmLabel: t`Discard`,
    cancelLabel: t`Keep editing`,
    isDestructive: true,
  };
}

interface ChoiceDialogProps<Value> {
  question: Question;
  choices: readonly Choice<Value>[];
  onAnswer(value: Value | undefined): void;
}

function ChoiceDialog<Value>({ question, choices, onAnswer }: ChoiceDialogProps<Value>) {
  const { title, message, details, cancelLabel } = question;
  const { closeOverlay } = useOverlay();

  function submitAnswer(value: Value | undefined) {
    closeOverlay();
    onAnswer(value);
  }
  const cancelDialog = () => submitAnswer(undefined);

  const buttons = (
    <>
      {choices.map(({ label, value, variant }) => (
        <Button key={label} label={label} variant={variant} onPress={() => submitAnswer(value)} />
      ))}
      <Button label={cancelLabel ?? t`Cancel`} variant="plain" onPress={cancelDialog} />
    </>
  );
  return (
    <Dialog title={title} message={message} buttons={buttons} onDismiss={cancelDialog}>
      {details}
    </Dialog>
  );
}

/** Returns a function that shows a dialog and resolves to the chosen value, or undefined on cancel. */
export function useChoice() {
  const openOverlay = useOpenOverlay();
  return function requestChoice<Value>(question: Question, choices: readonly Choice<Value>[]) {
    return new Promise<Value | undefined>((resolve) =>
      openOverlay(<ChoiceDialog question={question} choices={choices} onAnswer={resolve} />),
    );
  };
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm() {
  const requestChoice = useChoice();
  return async function requestConfirmation({
    confirmLabel,
    isDestructive,
    ...question
  }: Confirmation) {
    const variant = isDestructive ? 'destructive' : 'primary';
    return (
      (await requestChoice(question, [{ label: confirmLabel, value: true, variant }])) ?? false
    );
  };
}
