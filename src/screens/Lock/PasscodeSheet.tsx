import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/Sheet';
import { useControllers } from '../../contexts/ControllersContext';
import { useOverlay } from '../../contexts/OverlayContext';
import { useShowToast } from '../../contexts/ToastContext';
import { describeWrongPasscode, PasscodePad } from './PasscodePad';

type PasscodeAction = 'set' | 'change' | 'remove';

const getActionTexts = (action: PasscodeAction) =>
  ({
    set: { title: t`Set passcode`, result: t`Passcode set` },
    change: { title: t`Change passcode`, result: t`Passcode changed` },
    remove: { title: t`Remove passcode`, result: t`Passcode removed` },
  })[action];

const getPrompt = ({ name }: Step) =>
  ({
    verify: t`Enter your current passcode`,
    choose: t`Choose a 4-digit passcode`,
    repeat: t`Enter it once more`,
  })[name];

type Step = { name: 'verify' | 'choose' } | { name: 'repeat'; chosenPasscode: string };

export function PasscodeSheet({ action }: { action: PasscodeAction }) {
  const { lock } = useControllers();
  const { closeOverlay } = useOverlay();
  const showToast = useShowToast();
  const [step, setStep] = useState<Step>({ name: action === 'set' ? 'choose' : 'verify' });

  async function completeChange(change: Promise<void>) {
    await change;
    closeOverlay();
    showToast({ message: getActionTexts(action).result });
  }

  async function submitPasscode(passcode: string): Promise<string | undefined> {
    switch (step.name) {
      case 'verify':
        if (!(await lock.verifyPasscode(passcode))) return describeWrongPasscode();
        if (action === 'remove') await completeChange(lock.removePasscode());
        else setStep({ name: 'choose' });
        return undefined;
      case 'choose':
        setStep({ name: 'repeat', chosenPasscode: passcode });
        return undefined;
      case 'repeat':
        if (passcode !== step.chosenPasscode) {
          setStep({ name: 'choose' });
          return t`The two didn’t match. Start again.`;
        }
        await completeChange(lock.setPasscode(passcode));
        return undefined;
    }
  }

  return (
    <Sheet title={getActionTexts(action).title}>
      {action !== 'remove' && (
        <Banner
          tone="notice"
          message={t`If you forget it, the only way back in is to delete the app and its data. Keep a backup.`}
        />
      )}
      <PasscodePad prompt={getPrompt(step)} onSubmit={submitPasscode} />
    </Sheet>
  );
}
