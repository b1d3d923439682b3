import { screen } from '@testing-library/react-native';
import { createBaby, createRecords } from '../support/builders';
import { createSeededServices, pressControl, renderApp, typeText } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const newborn = createBaby({ birthDate: '2027-01-05' });

async function openApp(settings = {}) {
  return renderApp(
    await createSeededServices(createRecords([[newborn, [{ weightKg: 3.3 }]]], settings)),
  );
}

async function saveValue(label, text) {
  await pressControl(/^Add measurement/);
  typeText(label, text);
  await pressControl('Save');
}

const getHeader = () => screen.getByLabelText('Latest values');

test.each([
  ['US', 'US (lb, in)'],
  ['CA', 'Metric (SI)'],
])('a new phone in the region %s adds its first baby in %s', async (regionCode, name) => {
  await renderApp({
    ...createTestServices(),
    getLocales: () => [{ languageCode: 'en', regionCode }],
  });
  await pressControl('Add a baby');
  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('choosing units for the first baby switches the birth fields', async () => {
  await renderApp();
  await pressControl('Add a baby');
  await pressControl('US (lb, in)', 'radio');
  expect(screen.getByLabelText('Ounces')).toBeOnTheScreen();
});

describe('a weight typed in grams', () => {
  test('is shown to the gram after one tap on Save', async () => {
    await openApp();
    await saveValue('Weight', '3140');
    expect(getHeader()).toHaveTextContent(/3\.14\skg/);
  });

  test('says that it turned precise weights on', async () => {
    await openApp();
    await saveValue('Weight', '3140');
    expect(screen.getByText('Precise weights are now on: 3.14 kg')).toBeOnTheScreen();
  });

  test('leaves precise weights off once the parent has declined them', async () => {
    await openApp({ hasChosenPrecision: true });
    await saveValue('Weight', '3140');
    expect(getHeader()).toHaveTextContent(/3\.1\skg/);
  });
});

test('precise weights are no longer offered after an answer', async () => {
  await openApp();
  await saveValue('Weight', '3.14');
  await pressControl('No');
  await saveValue('Weight', '3.16');
  expect(screen.queryByText(/instead of/)).toBeNull();
});

describe('a head size in cm on a US phone', () => {
  beforeEach(async () => {
    await openApp({ units: 'US' });
    await pressControl(/^Add measurement/);
    await pressControl('Switch head size from in to cm');
    typeText('Head', '34');
    await pressControl('Save');
  });

  test('is remembered for the next entry', async () => {
    await pressControl('Add measurement');
    expect(screen.getByLabelText('Switch head size from cm to in')).toBeOnTheScreen();
  });

  test('is forgotten when the units are chosen in Settings', async () => {
    await pressControl('Settings');
    await pressControl('US (lb, in)', 'radio');
    await pressControl('Back');
    await pressControl('Add measurement');
    expect(screen.getByLabelText('Switch head size from in to cm')).toBeOnTheScreen();
  });
});
