import { readFileSync } from 'node:fs';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput, View } from 'react-native';
import { generateFamily } from '../../dev/samples/generateFamily';
import { FIVE_YEAR_OLD, NEWBORN, PRETERM_GIRL } from '../../dev/samples/profiles';
import { updateSettings } from '../../src/records/records';
import { ROOT_KEY } from '../../src/records/storageFormat';
import { matchMessage, matchRowTitle } from '../support/messagePatterns';
import { layOutControls, listUnreachableControls } from '../support/phoneLayout';
import {
  advanceTime,
  createSeededServices,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

const LONGEST_NAME = 'Maximiliana Wilhelmina Featherstonehaugh';

/** The keyboard heights are those of iOS's number pad with its toolbar. */
const PHONES = [
  { width: 320, height: 568, keyboardHeight: 260 },
  { width: 390, height: 844, keyboardHeight: 335 },
].flatMap((phone) => [1, 2].map((fontScale) => ({ ...phone, fontScale })));

/** In German, which has the longest words of the app's languages. */
const records = updateSettings(
  generateFamily(
    [
      { ...PRETERM_GIRL, name: LONGEST_NAME },
      FIVE_YEAR_OLD,
      NEWBORN,
      { ...NEWBORN, name: 'Isla', visits: [] },
    ],
    '2027-01-08',
    1,
  ),
  { units: 'US', preciseWeights: true, language: 'de' },
);

let services;

const openBaby = (name) => () => pressControl(name);
const selectTab = (name) => () => pressControl(matchMessage(name), 'tab');
const enterText = (label, text) => () => typeText(matchMessage(label), text);
const enterDigits = (digits) => async () => {
  for (const digit of digits) await pressControl(digit);
};
const offerFile = (path) => () => {
  const bytes = readFileSync(path);
  services.files.pickFile.mockResolvedValue({
    name: 'file',
    size: bytes.length,
    readBytes: async () => bytes,
  });
};

async function openFirstRow() {
  fireEvent.press(screen.getAllByLabelText(matchMessage('Entry: {dateAndAge}'))[0]);
  await advanceTime();
}

async function relaunchApp() {
  screen.unmount();
  await renderApp(services);
}

/** A step is a function to run, or a button to press: its msgid, or a pattern for its name. */
const SCREEN_STEPS = {
  'baby list': [],
  'empty log': [openBaby('Isla')],
  'newborn log': [openBaby('Nora')],
  'log by date': [openBaby(LONGEST_NAME)],
  'log by type': [openBaby(LONGEST_NAME), () => pressControl(matchMessage('By type'), 'radio')],
  'log with a toast': [openBaby('Theo'), openFirstRow, 'Delete entry'],
  'recently deleted': [
    openBaby('Theo'),
    openFirstRow,
    'Delete entry',
    'Recently deleted ({count})',
  ],
  'baby switcher': [openBaby('Isla'), '{name}, {age}. Switch or edit baby'],
  'plausibility question': [
    matchMessage('Add measurement for {name}', { name: 'Theo' }),
    enterText('Pounds', '99'),
    'Save',
  ],
  chart: [openBaby('Theo'), selectTab('Chart')],
  standards: [openBaby('Theo'), selectTab('Standards')],
  reminders: [openBaby('Theo'), selectTab('Reminders'), 'Add a reminder', 'Save'],
  export: [openBaby('Theo'), 'Export'],
  import: [offerFile('test/fixtures/imports/huckleberry.csv'), openBaby('Theo'), 'Import'],
  settings: ['Settings'],
  about: ['Settings', 'About'],
  backup: ['Settings', matchRowTitle('Backup')],
  'restore question': [
    offerFile('test/fixtures/backup-v1.json'),
    'Settings',
    matchRowTitle('Backup'),
    'Restore from a file',
  ],
  'passcode sheet': ['Settings', 'Set passcode'],
  lock: ['Settings', 'Set passcode', enterDigits('12341234'), relaunchApp],
  recovery: [() => services.storage.setItem(ROOT_KEY, '{'), relaunchApp],
};

const EDITOR_STEPS = {
  'new baby': ['Add a baby'],
  'stored baby': [matchMessage('Edit {name}', { name: LONGEST_NAME })],
  'new measurement': [matchMessage('Add measurement for {name}', { name: LONGEST_NAME })],
  'twin’s measurement': [matchMessage('Add measurement for {name}', { name: 'Nora' })],
  'stored measurement': [openBaby('Theo'), openFirstRow],
  reminder: [openBaby('Theo'), selectTab('Reminders'), 'Add a reminder'],
};

async function runSteps(steps) {
  services = await renderApp(await createSeededServices(records));
  for (const step of steps) {
    if (typeof step === 'function') await step();
    else await pressControl(typeof step === 'string' ? matchMessage(step) : step);
  }
}

async function listFindings(phones) {
  const findings = [];
  for (const phone of phones) {
    const names = await listUnreachableControls(phone);
    findings.push(
      ...names.map((name) => `${name} at ${phone.width} wide and ${phone.fontScale}x text`),
    );
  }
  return findings;
}

test.each(Object.entries({ ...SCREEN_STEPS, ...EDITOR_STEPS }))(
  '%s: every control is on screen',
  async (_name, steps) => {
    await runSteps(steps);
    expect(await listFindings(PHONES.map((phone) => ({ ...phone, keyboardHeight: 0 })))).toEqual(
      [],
    );
  },
);

test.each(Object.entries(EDITOR_STEPS))(
  '%s: Save stays above the keyboard',
  async (_name, steps) => {
    await runSteps(steps);
    for (const phone of PHONES) {
      const saveButton = (await layOutControls(phone)).find(({ name }) =>
        matchMessage('Save').test(name),
      );
      expect(saveButton.bottom).toBeLessThanOrEqual(phone.height - phone.keyboardHeight);
    }
  },
);

test('the check finds the second of two growing inputs in growing rows off screen', async () => {
  const renderField = (label) => (
    <View style={{ flexGrow: 1, flexDirection: 'row' }}>
      <TextInput aria-label={label} style={{ flexGrow: 1, width: 64 }} />
    </View>
  );
  render(
    <View style={{ flexDirection: 'row', alignItems: 'center' }}>
      {renderField('Weeks')}
      {renderField('Days')}
    </View>,
  );
  expect(await listUnreachableControls({ width: 390, height: 844, fontScale: 1 })).toEqual([
    'Days',
  ]);
});
