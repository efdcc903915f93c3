import { fireEvent, screen } from '@testing-library/react-native';

import { ESTIMATE_DISCLAIMER } from '../../../src/domain/disclaimer';
import { getAppStores } from '../../../src/stores/appStores';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { createRaceFixture } from '../../fixtures/races';
import { createSessionFixture, createWorkoutFixture } from '../../fixtures/workouts';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  selectOption,
} from '../../support/renderApp';
import { openSettings } from '../../support/settingsActions';
import { EMPTY_RECORDS, readRecords } from '../../support/storageRecords';

async function setSwitch(name: string, isOn: boolean) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
  await advanceTime(0);
}

/** Starts a 500 m race at 4 m/s and runs it for `durationMs`. Returns the lines spoken after "Go". */
async function runRace({ location, voice }: FakeServices, durationMs: number) {
  await openTab('Home');
  await pressButton('Race');
  await advanceTime(1000);
  await pressButton('Start');
  await advanceTime(5000);
  location.setSpeed(4);
  await advanceTime(durationMs);
  return voice.spokenLines.slice(voice.spokenLines.indexOf('Go') + 1);
}

it('shows the app version', async () => {
  await openSettings();

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

it('shows the disclaimer', async () => {
  await openSettings();

  expect(screen.getByText(ESTIMATE_DISCLAIMER)).toBeOnTheScreen();
});

it('stores the athlete name as typed, without surrounding spaces', async () => {
  const { storage } = await openSettings();

  await enterText('Athlete name', ` <b>Zsófia</b> & "Zé" 🛶 `);
  fireEvent(screen.getByLabelText('Athlete name'), 'blur');

  expect(await storage.profile.getProfile()).toMatchObject({
    athleteName: `<b>Zsófia</b> & "Zé" 🛶`,
  });
});

it('applies the theme at once', async () => {
  await openSettings({ profile: { themeMode: 'light' } });

  await selectOption('Dark', 'Theme');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F8FAFC' });
});

it('shows the live speed in the selected units', async () => {
  const services = await openSettings();

  await pressButton('Units, km/h');
  await selectOption('/500 m');
  await runRace(services, 20_000);

  expect(screen.getByLabelText(/\/500 m: 2:05\.0/)).toBeOnTheScreen();
});

it('prints the changed name and units in the next PDF', async () => {
  await openSettings({ races: [createRaceFixture()] });

  await enterText('Athlete name', 'Zsófia');
  await pressButton('Units, km/h');
  await selectOption('m/s');
  await openTab('Home');
  await pressButton(/4:10\.0/);
  await pressButton('Export PDF');

  expect(screen.getByTestId('pdf-view')).toHaveTextContent(/Zsófia.*m\/s/);
});

it('records the next race in the selected boat class', async () => {
  const services = await openSettings();

  await pressButton('Boat class, K1');
  await selectOption('C2');
  await runRace(services, 1000);

  expect(await services.storage.races.listRaces()).toMatchObject([{ boatClass: 'C2' }]);
});

it('shares a CSV file with one row per race, newest first', async () => {
  const { documents } = await openSettings({
    races: [
      createRaceFixture({ id: 'a', startedAt: 1000, notes: 'Older' }),
      createRaceFixture({ id: 'b', startedAt: 2000, notes: 'Newer' }),
    ],
  });

  await pressButton('Export CSV');

  expect(documents.sharedFiles).toMatchObject([
    { mimeType: 'text/csv', content: expect.stringMatching(/^.*Notes\r\n.*Newer\r\n.*Older\r\n$/) },
  ]);
});

describe('voice', () => {
  it('plays the sample at the selected speed', async () => {
    const { voice } = await openSettings();

    await pressButton('Voice speed, 1×');
    await selectOption('1.25×');
    await pressButton('Play a sample');

    expect(voice).toMatchObject({
      spokenLines: ['250 metres, ahead by 2 seconds'],
      lastRate: 1.25,
    });
  });

  it('speaks nothing after it is switched off', async () => {
    const services = await openSettings();

    await setSwitch('Voice', false);
    await runRace(services, 65_000);

    expect(services.voice.spokenLines).toEqual([]);
  });

  it('speaks updates at the selected mode and interval', async () => {
    const services = await openSettings();

    await selectOption('By time');
    await selectOption('15 s');

    expect(await runRace(services, 46_000)).toHaveLength(3);
  });

  it('speaks split times after they are switched on', async () => {
    const services = await openSettings();

    await setSwitch('Announce splits', true);

    expect(await runRace(services, 26_000)).toEqual([
      expect.stringMatching(/^100 metres.* 25 seconds/),
    ]);
  });
});

describe('location', () => {
  it.each([
    ['always', 'Always allowed', 'Always allowed'],
    ['whileUsing', 'Allowed while using the app', 'Allowed while using the app'],
    ['denied', 'Location access is off', 'Open settings'],
    ['approximate', 'Precise location is off', 'Open settings'],
  ] as const)(
    'shows access %s with a link to the system settings',
    async (access, title, buttonName) => {
      const services = createFakeServices();
      services.location.access = access;
      await openSettings({ services });

      await pressButton(buttonName);

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
    },
  );

  it('requests access that is undetermined', async () => {
    const services = createFakeServices();
    services.location.access = 'undetermined';
    await openSettings({ services });

    await pressButton('Allow location');

    expect(screen.getByText('Allowed while using the app')).toBeOnTheScreen();
  });

  it('keeps the GPS off', async () => {
    const { location } = await openSettings();

    expect(location).toMatchObject({ isWatchEnabled: false, isBackgroundTaskEnabled: false });
  });
});

describe('Erase all data', () => {
  async function openEraseDialog() {
    const services = await openSettings({
      profile: { athleteName: 'Zsófia' },
      races: [createRaceFixture()],
      workouts: [createWorkoutFixture()],
      sessions: [createSessionFixture()],
    });
    await pressButton('Erase all data');
    return services;
  }

  it('keeps everything when cancelled', async () => {
    const { storage } = await openEraseDialog();
    const expectedRecords = await readRecords(storage);

    await pressButton('Cancel');

    expect(await readRecords(storage)).toEqual(expectedRecords);
  });

  it('deletes records, files and the onboarding flag', async () => {
    const { storage, documents, onboardingFlag } = await openEraseDialog();
    documents.files.set('reports/race.pdf', '').set('exports/race.gpx', '');

    await pressButton('Erase everything');

    expect(await readRecords(storage)).toEqual(EMPTY_RECORDS);
    expect(documents.files.size).toBe(0);
    expect(await onboardingFlag.isOnboarded()).toBe(false);
  });

  async function eraseAndCompleteOnboarding() {
    await openEraseDialog();
    await pressButton('Erase everything');
    for (const name of ['Continue', 'Continue', 'Set up location', 'Get started']) {
      await pressButton(name);
    }
  }

  it('returns to onboarding', async () => {
    await openEraseDialog();

    await pressButton('Erase everything');

    expect(screen.getByText('Welcome to Splitwater')).toBeOnTheScreen();
  });

  it('shows no races after onboarding', async () => {
    await eraseAndCompleteOnboarding();

    expect(screen.getByText('No races yet — start your first race.')).toBeOnTheScreen();
  });

  it('shows an empty athlete name after onboarding', async () => {
    await eraseAndCompleteOnboarding();

    await openTab('Settings');

    expect(screen.getByLabelText('Athlete name')).toHaveDisplayValue('');
  });

  it('discards recordings whose failed write awaits a retry', async () => {
    const services = await openEraseDialog();
    const { race, workout } = getAppStores(services);
    services.storage.writeError = new Error('SQLITE_FULL');
    race.writes.enqueueWrite(createRaceFixture({ id: 'pending-race' }), []);
    workout.writes.enqueueWrite(createSessionFixture({ id: 'pending-session' }), []);
    await advanceTime(0);
    services.storage.writeError = null;

    await pressButton('Erase everything');
    await advanceTime(10_000);

    expect(await readRecords(services.storage)).toEqual(EMPTY_RECORDS);
  });

  it('reports a failure and stays in Settings', async () => {
    const { storage } = await openEraseDialog();
    storage.writeError = new Error('SQLITE_IOERR');

    await pressButton('Erase everything');

    expect(screen.getByText("Couldn't erase everything. Try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Athlete name')).toHaveDisplayValue('Zsófia');
  });
});
