import { screen } from '@testing-library/react-native';

import * as AppTextModule from '../../src/components/ui/AppText';
import { dragUnlockSlider, holdStopButton } from '../support/liveActions';
import { armRace, startRace } from '../support/raceActions';
import { advanceTime, pressButton } from '../support/renderApp';
import { mockSystemBack } from '../support/systemBack';

describe('start', () => {
  it('plays a haptic 3-2-1', async () => {
    const { device } = await startRace();

    expect(device.haptics).toEqual(['countdown', 'countdown', 'countdown', 'start']);
  });

  it('starts the clock at the tap in tap mode', async () => {
    await armRace({ profile: { startMode: 'tap' } });
    await advanceTime(20_000);

    await pressButton('Tap to start');
    await advanceTime(2000);

    expect(screen.getByLabelText('Elapsed: 0:02.0')).toBeOnTheScreen();
  });

  it('saves nothing when the countdown is cancelled', async () => {
    const { storage } = await armRace();

    await holdStopButton();

    expect(screen.getByText('Race setup')).toBeOnTheScreen();
    expect(await storage.races.listRaces()).toEqual([]);
  });
});

describe('pace', () => {
  it('shows no projection under 50 m', async () => {
    await startRace();

    await advanceTime(12_000);

    expect(screen.getByLabelText('Projected finish: —')).toBeOnTheScreen();
  });

  it.each([
    ['4:20.0', 'Ahead: −10.0'],
    ['4:07.6', 'Behind: +2.4'],
  ])('with a target of %s shows "%s"', async (target, expectedLabel) => {
    await startRace({ target });

    await advanceTime(20_000);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('re-renders only the elapsed time on a clock tick', async () => {
    await startRace({ target: '4:20.0' });
    const renderText = jest.spyOn(AppTextModule, 'AppText');
    await advanceTime(20_000);
    renderText.mockClear();

    await advanceTime(100);

    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(['Elapsed', '0:20.1']);
  });
});

describe('GPS loss', () => {
  async function loseSignal(durationMs: number, options = {}) {
    const services = await startRace(options);
    await advanceTime(20_000);
    services.location.hasSignal = false;
    await advanceTime(durationMs);
    return services;
  }

  it('hides speed and projection while the clock continues', async () => {
    await loseSignal(6000);

    expect(screen.getByLabelText('Speed · km/h: —')).toBeOnTheScreen();
    expect(screen.getByLabelText('Projected finish: —')).toBeOnTheScreen();
    expect(screen.getByLabelText('Elapsed: 0:26.0')).toBeOnTheScreen();
  });

  it('shows a warning when voice is off', async () => {
    await loseSignal(6000, { profile: { voiceEnabled: false } });

    expect(screen.getByText('GPS lost')).toBeOnTheScreen();
  });

  it('speaks nothing up to the finish when voice is off', async () => {
    const { voice, location } = await loseSignal(6000, {
      distanceM: 500,
      profile: { voiceEnabled: false },
    });

    location.hasSignal = true;
    await advanceTime(100_000);

    expect(voice.spokenLines).toEqual([]);
  });

  it('aborts the race from the prompt after 60 s', async () => {
    const { storage } = await loseSignal(61_000);

    await pressButton('Abort race');

    expect(await storage.races.listRaces()).toMatchObject([{ status: 'aborted', coveredM: 80 }]);
  });

  it('closes the prompt when a fix returns', async () => {
    const { location } = await loseSignal(61_000);

    location.hasSignal = true;
    await advanceTime(1000);

    expect(screen.queryByText('Abort this race?')).toBeNull();
    expect(screen.getByLabelText('Distance: 328 m')).toBeOnTheScreen();
  });

  it('names a revoked permission and keeps the race running', async () => {
    const { location, storage } = await startRace();

    location.access = 'denied';
    await advanceTime(6000);

    expect(screen.getByText('Location access is off')).toBeOnTheScreen();
    expect(await storage.races.listRaces()).toMatchObject([{ status: 'running' }]);
  });

  it('resumes when location services return without a foreground event', async () => {
    const { location } = await startRace();
    location.access = 'servicesOff';
    await advanceTime(10_000);

    location.access = 'always';
    await advanceTime(10_000);

    expect(screen.getByLabelText('Distance: 80 m')).toBeOnTheScreen();
    expect(screen.queryByText('Location services are off')).toBeNull();
  });
});

describe('stop', () => {
  it('saves an aborted race with its splits after a long press', async () => {
    const { storage } = await startRace();
    await advanceTime(30_000);

    await holdStopButton();

    expect(await storage.races.listRaceRecords()).toMatchObject([
      { status: 'aborted', coveredM: 120, elapsedMs: 30_000, splits: [{ splitMs: 25_000 }] },
    ]);
  });

  it('ignores a tap on the stop button', async () => {
    const { storage } = await startRace();

    await pressButton('Hold to stop');

    expect(await storage.races.listRaces()).toMatchObject([{ status: 'running' }]);
  });

  it('stays on the live screen after the back action', async () => {
    const pressSystemBack = mockSystemBack();
    await startRace();

    await pressSystemBack();

    expect(screen.getByRole('button', { name: 'Hold to stop' })).toBeOnTheScreen();
  });

  it('keeps the display on only until the race ends', async () => {
    const { device } = await startRace();
    expect(device.isKeptAwake).toBe(true);

    await holdStopButton();

    expect(device.isKeptAwake).toBe(false);
  });
});

describe('touch lock', () => {
  it('removes the stop button', async () => {
    await startRace();

    await pressButton('Lock screen');

    expect(screen.queryByRole('button', { name: 'Hold to stop' })).toBeNull();
  });

  it('ignores the back action', async () => {
    const pressSystemBack = mockSystemBack();
    const { storage } = await startRace();

    await pressButton('Lock screen');
    await pressSystemBack();

    expect(await storage.races.listRaces()).toMatchObject([{ status: 'running' }]);
  });

  it.each([
    { translationX: 230, translationY: 10, expectedButton: 'Hold to stop' },
    { translationX: 120, translationY: 0, expectedButton: 'Slide to unlock' },
    { translationX: 230, translationY: 150, expectedButton: 'Slide to unlock' },
  ])(
    'shows "$expectedButton" after a drag by ($translationX, $translationY)',
    async ({ expectedButton, ...translation }) => {
      await startRace();
      await pressButton('Lock screen');

      await dragUnlockSlider(translation);

      expect(screen.getByRole('button', { name: expectedButton })).toBeOnTheScreen();
    },
  );
});

it('uses the stored 30 s interval, not the stored 250 m, in time mode', async () => {
  const { voice } = await startRace({
    target: '4:10',
    profile: { updateMode: 'time', updateEvery: { distance: 250, time: 30 } },
  });

  await advanceTime(95_000);

  expect(voice.spokenLines).toEqual([
    '30 seconds, on target',
    '1 minute, on target',
    '1 minute 30 seconds, on target',
  ]);
});
