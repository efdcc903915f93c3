import { fireEvent, screen } from '@testing-library/react-native';

import type { LocationAccess } from '../../src/services/location/LocationSource';
import { getAppStores } from '../../src/stores/appStores';
import { createFakeServices } from '../fakes/createFakeServices';
import { createRaceFixture } from '../fixtures/races';
import { armRace, openRaceSetup } from '../support/raceActions';
import { advanceTime, enterText, pressButton, selectOption } from '../support/renderApp';

function openSetupWithAccess(access: LocationAccess) {
  const services = createFakeServices();
  services.location.access = access;
  return openRaceSetup({ services });
}

describe('location', () => {
  it.each([
    ['approximate', 'Precise location is off'],
    ['servicesOff', 'Location services are off'],
    ['undetermined', 'Location is needed'],
  ] as const)('blocks the start when access is %s', async (access, expectedTitle) => {
    await openSetupWithAccess(access);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  it('opens the location settings when access is servicesOff', async () => {
    const { device } = await openSetupWithAccess('servicesOff');

    await pressButton('Open settings');

    expect(device.openLocationSettings).toHaveBeenCalledTimes(1);
  });

  it('warns that the app must stay open when access is whileUsing', async () => {
    await openSetupWithAccess('whileUsing');

    expect(screen.getByText(/Keep Splitwater open/)).toBeOnTheScreen();
  });

  it('enables Start after access is granted in the system settings', async () => {
    const { location, device } = await openSetupWithAccess('denied');

    location.access = 'always';
    device.emitForeground();
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('disables Start when the last fix is 5 s old', async () => {
    const { location } = await openRaceSetup();

    location.hasSignal = false;
    await advanceTime(5000);

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('rechecks the permission when Start is pressed', async () => {
    const { location } = await openRaceSetup();
    location.access = 'undetermined';

    await pressButton('Start');

    expect(screen.getByText('Location is needed')).toBeOnTheScreen();
  });

  it('starts the background task when access is whileUsing', async () => {
    const { location } = await openSetupWithAccess('whileUsing');

    await pressButton('Start');

    expect(location.isBackgroundTaskEnabled).toBe(true);
  });
});

it('does not start with an invalid target', async () => {
  const services = await armRace({ target: '4:75' });

  expect(getAppStores(services).race.isRecording()).toBe(false);
});

it('keeps an invalid target and names the format', async () => {
  await armRace({ target: '4:75' });

  expect(screen.getByLabelText('Target time')).toHaveDisplayValue('4:75');
  expect(screen.getByText(/Use mm:ss\.t/)).toBeOnTheScreen();
});

it('offers the personal best as the target', async () => {
  await openRaceSetup({ races: [createRaceFixture({ distanceM: 500 })] });

  await pressButton(/Use best/);

  expect(screen.getByLabelText('Target time')).toHaveDisplayValue('2:05.0');
});

it('remembers the distance and the target after a relaunch', async () => {
  const { storage } = await openRaceSetup();
  await selectOption('2000 m');
  await enterText('Target time', '830');
  screen.unmount();

  await openRaceSetup({ services: createFakeServices({ storage }) });

  expect(screen.getByRole('radio', { name: '2000 m' })).toBeChecked();
  expect(screen.getByLabelText('Target time')).toHaveDisplayValue('8:30.0');
});

it('starts one countdown for a double tap on Start', async () => {
  const { voice } = await openRaceSetup();

  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  await pressButton('Start');
  await advanceTime(5000);

  expect(voice.spokenLines).toEqual(['Starting in 5 seconds', '3', '2', '1', 'Go']);
});

it('reports a failed volume check', async () => {
  const { voice } = await openRaceSetup();
  voice.speechError = new Error('speech engine is unavailable');

  await pressButton('Check volume');

  expect(screen.getByText(/The voice didn't play/)).toBeOnTheScreen();
});

it('replaces a typed target with the best time', async () => {
  await openRaceSetup({ races: [createRaceFixture({ distanceM: 500 })] });
  await enterText('Target time', '2:10.0');

  await pressButton('Use best 2:05.0');

  expect(screen.getByLabelText('Target time')).toHaveDisplayValue('2:05.0');
});
