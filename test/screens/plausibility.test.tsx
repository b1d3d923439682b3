import { screen } from '@testing-library/react-native';
import { createBaby, createRecords } from '../support/builders';
import {
  createSeededServices,
  pressControl,
  readStoredMeasurements,
  renderApp,
  typeText,
} from '../support/renderApp';

test.each([
  ['Save 7 lb 8 oz', 3.402],
  ['Keep 7.5 kg', 7.5],
])('a birth weight of 7.5 typed as kg is stored by "%s" as %d kg', async (buttonName, expected) => {
  const services = await renderApp();
  services.dateTimePicker.openDialog.mockResolvedValue(new Date(2027, 0, 7));
  await pressControl('Add a baby');
  typeText('Name', 'Nora');
  await pressControl('Girl', 'radio');
  await pressControl('Birth date');
  typeText('Weight', '7.5');
  await pressControl('Save');
  await pressControl(buttonName);
  expect(await readStoredMeasurements(services)).toMatchObject([
    { weightKg: expect.closeTo(expected) },
  ]);
});

test('a gain of over 20% on the same curve is called usual', async () => {
  await renderApp(await createSeededServices(createRecords([[createBaby(), [{ weightKg: 3.2 }]]])));
  await pressControl('Add measurement for Maya');
  typeText('Weight', '8.9');
  await pressControl('Save');
  expect(screen.getByText(/That much growth is usual/)).toBeOnTheScreen();
});
