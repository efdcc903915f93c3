import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { armRace } from '../support/raceActions';
import { advanceTime, pressButton } from '../support/renderApp';

async function armMovementStart(speedMps = 0) {
  const services = createFakeServices();
  services.location.setSpeed(speedMps);
  await armRace({ services, profile: { startMode: 'movement' } });
  await advanceTime(10_000);
  return services;
}

it('shows and says that it is ready while the boat drifts', async () => {
  const { voice } = await armMovementStart(0.5);

  expect(screen.getByRole('heading', { name: 'Ready' })).toBeOnTheScreen();
  expect(voice.spokenLines).toEqual(['Waiting for your start']);
});

it('shows "Keep going" in the accelerating phase', async () => {
  const { location } = await armMovementStart();

  location.setSpeed(4);
  await advanceTime(2000);

  expect(screen.getByRole('heading', { name: 'Keep going' })).toBeOnTheScreen();
});

it('shows and stores the distance from the first stroke once the start is confirmed', async () => {
  const { location, storage } = await armMovementStart();

  location.setSpeed(4);
  await advanceTime(12_000);

  const [race] = await storage.races.listRaces();
  const points = await storage.tracks.listPoints(race!.id);
  expect(screen.getByLabelText('Distance: 48 m')).toBeOnTheScreen();
  expect(points.map((point) => point.cumDistM)).toEqual([
    0, 4, 8, 12, 16, 20, 24, 28, 32, 36, 40, 44, 48,
  ]);
});

it('is ready again and has stored nothing after a few strokes', async () => {
  const { location, storage } = await armMovementStart();

  location.setSpeed(3);
  await advanceTime(5000);
  location.setSpeed(0);
  await advanceTime(3000);

  expect(screen.getByRole('heading', { name: 'Ready' })).toBeOnTheScreen();
  expect(await storage.races.listRaces()).toEqual([]);
});

it('shows that it cannot time a start without GPS', async () => {
  const { location } = await armMovementStart();

  location.hasSignal = false;
  await advanceTime(6000);

  expect(screen.getByRole('heading', { name: 'Waiting for GPS' })).toBeOnTheScreen();
});

describe('armed while already moving', () => {
  beforeEach(() => armMovementStart(2));

  it('asks the paddler to stop', () => {
    expect(screen.getByRole('heading', { name: 'Stop the boat' })).toBeOnTheScreen();
  });

  it('offers a manual start', async () => {
    await pressButton('Start the clock now');
    await advanceTime(5000);

    expect(screen.getByLabelText('Distance: 10 m')).toBeOnTheScreen();
  });

  it('hides the manual start behind the touch lock', async () => {
    await pressButton('Lock screen');

    expect(screen.queryByRole('button', { name: 'Start the clock now' })).toBeNull();
  });
});
