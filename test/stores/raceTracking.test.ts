import { range } from 'd3-array';

import { selectProjectedMs } from '../../src/domain/race/live/selectors';
import { createFix, createSteadyFixes } from '../fixtures/fixes';
import { startStoreRace } from '../support/storeHarness';

const FIXES = createSteadyFixes(255);

it.each([-30_000, 30_000])(
  'finishes in 4:10.0 when the system clock moves by %i ms mid-race',
  async (changeMs) => {
    const { deliverFixes, getStoredRace } = await startStoreRace();
    await deliverFixes(FIXES.slice(0, 100));

    jest.setSystemTime(Date.now() + changeMs);
    await deliverFixes(FIXES.slice(100));

    expect((await getStoredRace()).finishedMs).toBe(250_000);
  },
);

it('ignores a cached fix from 420 s before the start', async () => {
  const { deliverFixes, getStoredRace } = await startStoreRace({ setupDurationMs: 420_000 });

  await deliverFixes([createFix(-420, -300), ...FIXES.slice(1)]);

  expect((await getStoredRace()).finishedMs).toBe(250_000);
});

it('records ten splits of 25.0 s when timers are suspended and fixes arrive in batches of four', async () => {
  const { deliverFixes, getStoredRace } = await startStoreRace({ areTimersSuspended: true });

  await deliverFixes(FIXES, 4);

  expect((await getStoredRace()).splits.map((split) => split.splitMs)).toEqual(
    Array(10).fill(25_000),
  );
});

describe('with no fixes between 50 and 60 s', () => {
  const fixes = [...createSteadyFixes(50), createFix(60, 240)];

  it('speaks "GPS lost" once', async () => {
    const { voice, deliverFixes } = await startStoreRace();

    await deliverFixes(fixes);

    expect(voice.spokenLines).toEqual(['GPS lost']);
  });

  it('has covered 240 m at 60 s', async () => {
    const { stores, deliverFixes } = await startStoreRace();

    await deliverFixes(fixes);

    expect(stores.race.getState().recording?.progress).toMatchObject({ t: 60_000, cumDistM: 240 });
  });
});

it('keeps the projection at 4:10.0 when an accurate fix reports 127 m/s', async () => {
  const { stores, deliverFixes } = await startStoreRace();

  await deliverFixes([...createSteadyFixes(49), createFix(50, 200, { speedMps: 127 })]);

  expect(selectProjectedMs(stores.race.getState().recording!)).toBe(250_000);
});

it.each([4, 0, null])(
  'finishes in 4:10.0 when every third position repeats and speedMps is %s',
  async (speedMps) => {
    const { deliverFixes, getStoredRace } = await startStoreRace();

    await deliverFixes(
      FIXES.map((_, second) =>
        createFix(second, 4 * (second % 3 === 2 ? second - 1 : second), { speedMps }),
      ),
    );

    expect((await getStoredRace()).finishedMs).toBe(250_000);
  },
);

it('does not report GPS loss for a stationary boat', async () => {
  const { voice, deliverFixes } = await startStoreRace();

  await deliverFixes(
    createSteadyFixes(60).map((_, second) => createFix(second, 0, { speedMps: 0 })),
  );

  expect(voice.spokenLines).toEqual([]);
});

it('excludes the drift during a countdown when timers are suspended', async () => {
  const { deliverFixes, getStoredRace } = await startStoreRace({
    startMode: 'countdown30',
    areTimersSuspended: true,
  });

  await deliverFixes([
    ...range(30).map((second) => createFix(second, 0.3 * (second - 30), { speedMps: 0.3 })),
    ...range(30, 285).map((second) => createFix(second, 4 * (second - 30))),
  ]);

  expect((await getStoredRace()).finishedMs).toBe(250_000);
});

it('keeps the background task until the finished race is written', async () => {
  const { storage, location, deliverFixes } = await startStoreRace();
  await deliverFixes(FIXES.slice(0, 250));
  jest.spyOn(storage, 'runTransaction').mockReturnValue(new Promise(() => {}));

  await deliverFixes(FIXES.slice(250));

  expect(location.isBackgroundTaskEnabled).toBe(true);
});

it('reports no fix after the phone has slept for ten minutes without a recording', async () => {
  const { stores, device, deliverFixes } = await startStoreRace();
  await deliverFixes(FIXES.slice(0, 5));
  stores.race.stopRecording();
  await jest.advanceTimersByTimeAsync(0);

  jest.setSystemTime(Date.now() + 600_000);
  device.emitForeground();

  expect(stores.gps.getState().status).toBe('noFix');
});
