import { screen } from '@testing-library/react-native';
import { createBaby, createRecords } from '../support/builders';
import {
  createSeededServices,
  pressControl,
  readStoredMeasurements,
  renderApp,
  typeText,
} from '../support/renderApp';

const [ava, amelia] = ['Ava', 'Amelia'].map((name) => createBaby({ name }));
const teenager = createBaby({ name: 'Theo', sex: 'male', birthDate: '2012-05-01' });

let services;

beforeEach(async () => {
  const records = createRecords([
    [ava, []],
    [amelia, []],
    [teenager, [{ date: '2026-06-01', heightCm: 163 }]],
  ]);
  services = await renderApp(await createSeededServices(records));
});

test('twins are weighed in three taps', async () => {
  await pressControl('Add measurement for Ava');
  typeText('Weight', '8.6');
  await pressControl('Save, next: Amelia');
  typeText('Weight', '8.9');
  await pressControl('Save');
  expect((await readStoredMeasurements(services)).slice(0, 2)).toMatchObject([
    { babyId: ava.id, weightKg: 8.6 },
    { babyId: amelia.id, weightKg: 8.9 },
  ]);
});

test('a new measurement can switch baby from the title', async () => {
  await pressControl('Add measurement for Ava');
  typeText('Weight', '8.6');
  await pressControl(/Switch baby$/);
  await pressControl(/^Amelia/);
  await pressControl('Save');
  expect((await readStoredMeasurements(services))[0]).toMatchObject({
    babyId: amelia.id,
    weightKg: 8.6,
  });
});

test('the editor opens on height for a child who has only heights', async () => {
  await pressControl('Add measurement for Theo');
  expect(screen.getByLabelText('Height').props.autoFocus).toBe(true);
});

test.each([
  ['ava', new Date(2026, 5, 1), /already a child named ava/],
  ['Nora', new Date(1926, 5, 1), /Nora is 100 years/],
])('a new baby %s born on %s is questioned', async (name, birthDate, expected) => {
  services.dateTimePicker.openDialog.mockResolvedValue(birthDate);
  await pressControl('Add a baby');
  typeText('Name', name);
  await pressControl('Girl', 'radio');
  await pressControl('Birth date');
  await pressControl('Save');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
