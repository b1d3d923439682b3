import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/Sheet';
import { useControllers } from '../../contexts/ControllersContext';
import { useOverlay } from '../../contexts/OverlayContext';
import { useShowToast } from '../../contexts/ToastContext';
import { PasscodePad, WRONG_PASSCODE_MESSAGE } from './PasscodePad';

const TEXTS = {
  set: { title: 'Set passcode', result: 'Passcode set' },
  change: { title: 'Change passcode', result: 'Passcode changed' },
  remove: { title: 'Remove passcode', result: 'Passcode removed' },
};

const PROMPTS = {
  verify: 'Enter your current passcode',
  choose: 'Choose a 4-digit passcode',
  repeat: 'Enter it once more',
};

type Step = { name: 'verify' | 'choose' } | { name: 'repeat'; chosenPasscode: string };

export function PasscodeSheet({ action }: { action: keyof typeof TEXTS }) {
  const { lock } = useControllers();
  const { closeOverlay } = useOverlay();
  const showToast = useShowToast();
  const [step, setStep] = useState<Step>({ name: action === 'set' ? 'choose' : 'verify' });

  async function completeChange(change: Promise<void>) {
    await change;
    closeOverlay();
    showToast({ message: TEXTS[action].result });
  }

  async function submitPasscode(passcode: string): Promise<string | undefined> {
    switch (step.name) {
      case 'verify':
        if (!(await lock.verifyPasscode(passcode))) return WRONG_PASSCODE_MESSAGE;
        if (action === 'remove') await completeChange(lock.removePasscode());
        else setStep({ name: 'choose' });
        return undefined;
      case 'choose':
        setStep({ name: 'repeat', chosenPasscode: passcode });
        return undefined;
      case 'repeat':
        if (passcode !== step.chosenPasscode) {
          setStep({ name: 'choose' });
          return 'The two didn’t match. Start again.';
        }
        await completeChange(lock.setPasscode(passcode));
        return undefined;
    }
  }

  return (
    <Sheet title={TEXTS[action].title}>
      {action !== 'remove' && (
        <Banner
          tone="notice"
          message="If you forget it, the only way back in is to delete the app and its data. Keep a backup."
        />
      )}
      <PasscodePad prompt={PROMPTS[step.name]} onSubmit={submitPasscode} />
    </Sheet>
  );
}
