import { createBaby, createRecords } from '../test/support/builders';
import {
  addMeasurement,
  chooseSetting,
  fillFields,
  getButton,
  getDialog,
  getField,
  getLatestValues,
  getLogRows,
  getRadio,
  getSheet,
  getTab,
  NOW,
  openBaby,
  openDashboard,
  readMeasurements,
  seedRecords,
  setCondition,
  typeMeasurement,
} from './support/app';
import { expect, test } from './support/fixtures';
import { dragFingers, getCenter } from './support/touch';

const twin = createBaby({ name: 'Leo', sex: 'male', theme: 'blue' });
const records = createRecords([
  [createBaby(), [{ date: '2026-12-25', weightKg: 8.456, heightCm: 72, headCm: 44 }]],
  [twin, []],
]);

test.describe('the Measurement Editor', () => {
  test.beforeEach(({ page }) => openDashboard(page, records));

  test('takes digits as soon as it opens', async ({ page }) => {
    await getButton(page, 'Add measurement').tap();
    await expect(getField(page, 'Weight')).toBeFocused();
  });

  test('ignores the second half of a double tap on "+"', async ({ page }) => {
    await page.clock.pauseAt(new Date(NOW.getTime() + 600_000));
    await getButton(page, 'Add measurement').dblclick();
    await page.clock.resume();
    await expect(getSheet(page)).toHaveCSS('opacity', '1');
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  test('offers a new user to show the grams that were typed', async ({ page }) => {
    await addMeasurement(page, { Weight: '8.646' });
    await getButton(page, 'Yes').click();
    await expect(getLatestValues(page)).toContainText('8.646 kg');
  });

  test('shows the change while typing, without moving a field', async ({ page }) => {
    await getButton(page, 'Add measurement').click();
    await expect(getSheet(page)).toHaveCSS('opacity', '1');
    const bounds = await getField(page, 'Weight').boundingBox();
    await fillFields(page, { Weight: '8.646', Height: '73' });
    await expect(getSheet(page)).toContainText('+190 g in 14 days');
    expect(await getField(page, 'Weight').boundingBox()).toEqual(bounds);
  });

  test('keeps the date, all fields and Save in view above a keyboard', async ({ page }) => {
    await chooseSetting(page, /^US/);
    await page.setViewportSize({ width: 390, height: 500 });
    await typeMeasurement(page, { Pounds: '19', Ounces: '2', Head: '17', Height: '29' });
    const controls = [
      getRadio(page, 'Today'),
      ...['Pounds', 'Ounces', 'Height', 'Head'].map((name) => getField(page, name)),
      getButton(page, 'Save'),
    ];
    for (const control of controls) await expect(control).toBeInViewport({ ratio: 1 });
  });

  test('goes from pounds to head with the next key', async ({ page }) => {
    await chooseSetting(page, /^US/);
    await getButton(page, 'Add measurement').click();
    await expect(getField(page, 'Pounds')).toBeFocused();
    for (const label of ['Ounces', 'Height', 'Head']) {
      await page.keyboard.press('Enter');
      await expect(getField(page, label)).toBeFocused();
    }
  });

  test('moves to ounces on a tap on "lb"', async ({ page }) => {
    await chooseSetting(page, /^US/);
    await typeMeasurement(page, { Pounds: '18' });
    await getSheet(page).getByText('lb', { exact: true }).click();
    await expect(getField(page, 'Ounces')).toBeFocused();
  });

  test('closes with a drag down', async ({ page }) => {
    await getButton(page, 'Add measurement').click();
    await getSheet(page).getByRole('heading').hover();
    const { x, y } = await getCenter(getSheet(page).getByRole('heading'));
    await dragFingers(page, [
      [
        { x, y },
        { x, y: y + 200 },
      ],
    ]);
    await expect(getSheet(page)).toHaveCount(0);
  });

  test('shows its toast over no other baby', async ({ page }) => {
    await addMeasurement(page, { Weight: '8.646' });
    await expect(getButton(page, 'Yes')).toBeVisible();
    await getButton(page, /Switch or edit baby/).click();
    await getButton(page, /^Leo/).click();
    await expect(page.getByText(/instead of/)).toHaveCount(0, { timeout: 2000 });
  });

  test('takes one field in the other unit, with a fraction key', async ({ page }) => {
    await typeMeasurement(page, { Height: '28' });
    await getButton(page, 'Switch height from cm to in').click();
    await getButton(page, 'One half').click();
    await expect(getSheet(page)).toContainText('= 72.4 cm');
    await getButton(page, 'Save').click();
    await expect.poll(() => readMeasurements(page)).toMatchObject([{}, { heightCm: 72.39 }]);
  });

  test('asks about a change of over 20%, with both values and dates', async ({ page }) => {
    await addMeasurement(page, { Weight: '11' });
    await expect(getDialog(page)).toContainText(
      /Are you sure\?.*Dec 25, 20268\.456\skg.*Jan 8, 202711\.0\skg/,
    );
    await getButton(page, 'Save 11.0 kg').click();
    await expect(getLogRows(page)).toHaveCount(2);
  });

  test('refuses an entry without a value', async ({ page }) => {
    await addMeasurement(page, { Note: 'Only a note' });
    await expect(page.getByRole('alert')).toHaveText('Enter a weight, height or head size.');
  });

  test('saves once on a double tap, and opens nothing beneath', async ({ page }) => {
    await typeMeasurement(page, { Weight: '8.6' });
    await getButton(page, 'Save').dblclick();
    await expect(getLogRows(page)).toHaveCount(2);
    await expect(getSheet(page)).toHaveCount(0);
  });

  test('enters a paper record with date steps', async ({ page }) => {
    await typeMeasurement(page, { Weight: '4.2' }, '2026-02-15');
    for (const [step, weight] of [
      ['+1 week', '4.4'],
      ['+1 month', '5.2'],
    ]) {
      await getButton(page, 'Save and add another').click();
      await getButton(page, step).click();
      await page.keyboard.type(weight);
    }
    await getButton(page, 'Save').click();
    await expect
      .poll(async () =>
        (await readMeasurements(page)).slice(1).map(({ date, weightKg }) => `${date} ${weightKg}`),
      )
      .toEqual(['2026-02-15 4.2', '2026-02-22 4.4', '2026-03-22 5.2']);
  });

  test('keeps the input if closing is cancelled', async ({ page }) => {
    await typeMeasurement(page, { Weight: '8.6' });
    await getButton(page, 'Close').click();
    await getButton(page, 'Keep editing').click();
    await expect(getField(page, 'Weight')).toHaveValue('8.6');
  });

  test('leaves values exact when only the note is edited in US units', async ({ page }) => {
    await chooseSetting(page, /^US/);
    await getButton(page, /^Entry: /).click();
    await fillFields(page, { Note: 'Clinic' });
    await getButton(page, 'Save').click();
    await expect
      .poll(() => readMeasurements(page))
      .toMatchObject([{ weightKg: 8.456, heightCm: 72, headCm: 44, note: 'Clinic' }]);
  });

  test('moves an entry to another baby', async ({ page }) => {
    await getButton(page, /^Entry: /).click();
    await getButton(page, 'Move to another baby').click();
    await getButton(page, /^Leo/).click();
    await getButton(page, 'Save').click();
    await expect(getButton(page, /Switch or edit baby/)).toContainText('Leo');
    expect(await readMeasurements(page)).toMatchObject([{ babyId: twin.id }]);
  });

  test('returns to Logs from another tab', async ({ page }) => {
    await getTab(page, 'Chart').click();
    await addMeasurement(page, { Weight: '8.6' });
    await expect(getButton(page, /^Entry: Today/)).toBeInViewport();
  });

  test('can save the same input after a failed write', async ({ page }) => {
    await setCondition(page, 'storage', 'full');
    await addMeasurement(page, { Weight: '8.6' });
    await expect(page.getByRole('alert')).toContainText('Couldn’t save');
    await setCondition(page, 'storage', 'working');
    await getButton(page, 'Save').click();
    await expect(getLogRows(page)).toHaveCount(2);
  });

  test('keeps the date that it showed when typing began', async ({ page }) => {
    await typeMeasurement(page, { Weight: '8.6' });
    await page.clock.fastForward('14:00:30');
    await getButton(page, 'Save').click();
    await expect.poll(() => readMeasurements(page)).toMatchObject([{}, { date: '2027-01-08' }]);
  });

  test('moves "Today" on at midnight while it is empty', async ({ page }) => {
    await typeMeasurement(page, {});
    await page.clock.fastForward('14:00:30');
    await fillFields(page, { Weight: '8.6' });
    await getButton(page, 'Save').click();
    await expect.poll(() => readMeasurements(page)).toMatchObject([{}, { date: '2027-01-09' }]);
  });
});

test.describe('at 21:00 in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('today is still the local date', async ({ page }) => {
    await page.clock.install({ time: new Date('2026-03-11T04:00:00Z') });
    await seedRecords(page, records);
    await page.goto('/');
    await openBaby(page, 'Leo');
    await addMeasurement(page, { Weight: '5.4' });
    await expect.poll(() => readMeasurements(page)).toMatchObject([{}, { date: '2026-03-10' }]);
  });
});
