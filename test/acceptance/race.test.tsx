import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { openRaceSetup, startRace } from '../support/raceActions';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';

it('acceptance 2: Start is disabled at 40 m accuracy and enabled at 10 m', async () => {
  const services = createFakeServices();
  services.location.accuracyM = 40;
  await openRaceSetup({ services });
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();

  services.location.accuracyM = 10;
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

it('acceptance 3: 1000 m at 4 m/s projects 4:10.0 at 200 m', async () => {
  await startRace({ distanceM: 1000, speedMps: 4 });

  await advanceTime(50_000);

  expect(screen.getByLabelText('Distance: 200 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Projected finish: 4:10.0')).toBeOnTheScreen();
});

it('acceptance 4: the voice reports 10 seconds ahead of a 4:20.0 target at 250 m', async () => {
  const { voice } = await startRace({ distanceM: 1000, speedMps: 4, target: '4:20.0' });

  await advanceTime(63_000);

  expect(voice.spokenLines).toEqual(['250 metres, ahead by 10 seconds']);
});

it('acceptance 12: denied location blocks the race and offers the system settings', async () => {
  const services = createFakeServices();
  services.location.access = 'denied';
  await renderApp({ services });

  await pressButton('Race');
  await pressButton('Open settings');

  expect(screen.getByText('Location access is off')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
});
