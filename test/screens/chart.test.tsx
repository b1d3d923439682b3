import { fireEvent, screen } from '@testing-library/react-native';
import { createBaby, createRecords } from '../support/builders';
import { layOutControls } from '../support/phoneLayout';
import { createSeededServices, pressControl, renderApp } from '../support/renderApp';

async function openDashboard(baby, specs, settings = {}) {
  await renderApp(await createSeededServices(createRecords([[createBaby(baby), specs]], settings)));
  await pressControl(/^Maya/);
}

const getRadio = (name) => screen.getByRole('radio', { name });

test('a tap on a header value opens its chart', async () => {
  await openDashboard({}, [{ day: 300, weightKg: 8.4, headCm: 44 }]);
  await pressControl('Show chart: Head, 44.0 cm');
  expect(getRadio('Head')).toBeChecked();
});

describe('a child with heights alone', () => {
  const openTeenager = (settings) =>
    openDashboard({ birthDate: '2013-01-01' }, [{ day: 5100, heightCm: 160 }], settings);

  test('has the Chart open on height', async () => {
    await openTeenager();
    await pressControl('Chart', 'tab');
    expect(getRadio('Height')).toBeChecked();
  });

  test('has Standards open on height', async () => {
    await openTeenager();
    await pressControl('Standards', 'tab');
    expect(screen.getByText('Height in cm')).toBeOnTheScreen();
  });

  test('gets WHO 2007 in one tap from an unscored value', async () => {
    await openTeenager({ defaultSource: 'WHO' });
    fireEvent.press(screen.getAllByRole('button', { name: /^Height percentile/ })[0]);
    await pressControl('Use WHO 2007');
    expect(screen.getByText('WHO Growth Reference (2007)')).toBeOnTheScreen();
  });
});

test('a hint offers no standard where none covers the age', async () => {
  await openDashboard({ birthDate: '2020-01-01' }, [{ day: 2500, headCm: 52 }]);
  await pressControl('Chart', 'tab');
  expect(
    screen.getByRole('status', { name: 'WHO ends at 5 years for head size' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Show Auto|Use WHO 2007/)).toBeNull();
});

test('a newborn’s weight chart has the first weeks in place of a trend', async () => {
  await openDashboard({ birthDate: '2027-01-04' }, [{ weightKg: 3.4 }, { day: 3, weightKg: 3.15 }]);
  await pressControl('Chart', 'tab');
  expect(screen.getByTestId('first-weeks')).toHaveTextContent(/7\.4% below birth weight/);
  expect(screen.queryByText('No trend yet')).toBeNull();
});

test('the standard switch keeps its size under a phone’s layout with larger text', async () => {
  await openDashboard({}, [{ day: 300, weightKg: 8.4 }]);
  await pressControl('Chart', 'tab');
  const controls = await layOutControls({ width: 390, height: 844, fontScale: 1.3 });
  const { left, right, top, bottom } = controls.find(({ name }) => name === 'CDC');
  expect(right - left).toBeLessThan(70);
  expect(bottom - top).toBe(44);
});

test('the export picture starts from the Chart tab’s measure', async () => {
  await openDashboard({}, [{ day: 300, weightKg: 8.4, headCm: 44 }]);
  await pressControl('Show chart: Head, 44.0 cm');
  await pressControl('Logs', 'tab');
  await pressControl('Export');
  expect(getRadio('Head')).toBeChecked();
});
