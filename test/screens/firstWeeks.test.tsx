import { screen } from '@testing-library/react-native';
import { createBaby, createRecords } from '../support/builders';
import { createSeededServices, pressControl, renderApp, typeText } from '../support/renderApp';

const [ava, ada] = ['Ava', 'Ada'].map((name) => createBaby({ name, birthDate: '2027-01-04' }));
const CONCERN_TEXT = '12.8% below birth weight on day 4. Tell your midwife or doctor today.';

async function renderTwins(avaSpecs) {
  await renderApp(
    await createSeededServices(
      createRecords([
        [ava, avaSpecs],
        [ada, []],
      ]),
    ),
  );
}

test('the Baby List shows a newborn’s large loss', async () => {
  await renderTwins([{ weightKg: 2.9 }, { day: 4, weightKg: 2.53 }]);
  expect(screen.getByText(CONCERN_TEXT)).toBeOnTheScreen();
});

test('the editor shows the first twin’s large loss while the second is weighed', async () => {
  await renderTwins([{ weightKg: 2.9 }]);
  await pressControl('Add measurement for Ava');
  typeText('Weight', '2530');
  await pressControl('Save, next: Ada');
  expect(screen.getByText(CONCERN_TEXT)).toBeOnTheScreen();
});

test('a missing birth weight is added from the log', async () => {
  await renderTwins([{ day: 4, weightKg: 2.53 }]);
  await pressControl(/^Ava/);
  await pressControl('Add');
  typeText('Weight', '2.9');
  await pressControl('Save');
  expect(screen.getByTestId('first-weeks')).toHaveTextContent(/12\.8% below birth weight/);
});
