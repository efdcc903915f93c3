import { screen } from '@testing-library/react-native';

import * as DistanceCardModule from '../src/components/race/live/DistanceCard';
import { createFakeServices } from './fakes/createFakeServices';
import { createRaceSeriesFixture } from './fixtures/pacedRaces';
import { createRaceFixture } from './fixtures/races';
import { createSessionFixture } from './fixtures/workouts';
import { startRace } from './support/raceActions';
import { advanceTime, openTab, pressButton, renderApp, selectOption } from './support/renderApp';

it('restores a killed race as aborted, with its distance', async () => {
  const { storage } = await startRace();
  await advanceTime(30_000);
  screen.unmount();
  jest.clearAllTimers();

  await renderApp({ services: createFakeServices({ storage }) });

  expect(screen.getByText('Aborted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /120 m/ })).toBeOnTheScreen();
});

it('stops a location task that a killed process left running', async () => {
  const services = createFakeServices();
  services.location.isBackgroundTaskEnabled = true;

  await renderApp({ services });

  expect(services.location.isBackgroundTaskEnabled).toBe(false);
});

it('continues a race while no screen is mounted, and returns to it', async () => {
  const services = await startRace();
  screen.unmount();

  await advanceTime(30_000);
  await renderApp({ services });

  expect(screen.getByLabelText('Distance: 120 m')).toBeOnTheScreen();
});

it('shows the stored races after Retry when the database first fails to open', async () => {
  const services = createFakeServices();
  services.storage.openError = new Error('unable to open database file');
  await renderApp({ services, races: [createRaceFixture()] });
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();

  services.storage.openError = null;
  await pressButton('Retry');

  expect(screen.getByText('4:10.0')).toBeOnTheScreen();
});

it('shows a toast and continues the race when the disk is full', async () => {
  const { storage } = await startRace();

  storage.writeError = new Error('database or disk is full');
  await advanceTime(3000);

  expect(screen.getByText(/Couldn't save just now/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 12 m')).toBeOnTheScreen();
});

it('keeps recording behind the recovery screen after a render error', async () => {
  jest.mocked(console.error).mockImplementation(() => {});
  const renderDistance = jest.spyOn(DistanceCardModule, 'DistanceCard').mockImplementation(() => {
    throw new Error('render failed');
  });
  await startRace();
  await advanceTime(30_000);

  renderDistance.mockRestore();
  await pressButton('Reload screen');

  expect(screen.getByLabelText('Distance: 120 m')).toBeOnTheScreen();
});

it('reads no track points for Home, History, Trends, a race summary or its report', async () => {
  const services = createFakeServices();
  const listPoints = jest.spyOn(services.storage.tracks, 'listPoints');
  await renderApp({
    services,
    races: createRaceSeriesFixture(3),
    sessions: [createSessionFixture()],
  });

  await openTab('History');
  await selectOption('Workouts');
  await openTab('Trends');
  await pressButton(/^Open race/);
  await pressButton('Export PDF');

  expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
  expect(listPoints).not.toHaveBeenCalled();
});
