import { createFix, createSteadyFixes } from '../fixtures/fixes';
import { startStoreRace } from '../support/storeHarness';

const EXPECTED_LINES = [
  '250 metres, ahead by 10 seconds',
  '500 metres, ahead by 10 seconds',
  '750 metres, ahead by 10 seconds',
  'Finished in 4 minutes 10 seconds, ahead by 10 seconds',
];

it.each([false, true])(
  'releases the queue when no utterance completes (timers suspended: %s)',
  async (areTimersSuspended) => {
    const { voice, deliverFixes } = await startStoreRace({ areTimersSuspended });
    voice.utteranceDurationMs = Infinity;

    await deliverFixes(createSteadyFixes(250));

    expect(voice.spokenLines).toEqual(EXPECTED_LINES);
  },
);

it('speaks exactly one update for fixes at 248, 252 and 256 m', async () => {
  const { voice, deliverFixes } = await startStoreRace();

  await deliverFixes(createSteadyFixes(64));

  expect(voice.spokenLines).toEqual(['250 metres, ahead by 10 seconds']);
});

it('speaks every update when timers are suspended and fixes arrive in batches of four', async () => {
  const { voice, deliverFixes } = await startStoreRace({ areTimersSuspended: true });

  await deliverFixes(createSteadyFixes(251), 4);

  expect(voice.spokenLines).toEqual(EXPECTED_LINES);
});

it('combines a split and an update at 500 m into one utterance', async () => {
  const { voice, deliverFixes } = await startStoreRace({ announceSplits: true });

  await deliverFixes(createSteadyFixes(130));

  expect(voice.spokenLines.filter((line) => line.startsWith('500'))).toEqual([
    '500 metres, split 25 seconds, ahead by 10 seconds',
  ]);
});

it('speaks the interpolated split', async () => {
  const { voice, deliverFixes } = await startStoreRace({ announceSplits: true });

  await deliverFixes([...createSteadyFixes(23), createFix(24, 98), createFix(25, 103)]);

  expect(voice.spokenLines).toEqual(['100 metres, split 24.4 seconds']);
});

it('finishes the race when every speech call fails', async () => {
  const { voice, deliverFixes, getStoredRace } = await startStoreRace();
  voice.speechError = new Error('speech engine is unavailable');

  await deliverFixes(createSteadyFixes(250));

  expect((await getStoredRace()).finishedMs).toBe(250_000);
});

it('stops the background task only after the finish announcement', async () => {
  const { voice, location, deliverFixes, advanceToElapsed } = await startStoreRace();
  voice.utteranceDurationMs = 3000;

  await deliverFixes(createSteadyFixes(250));
  expect(location.isBackgroundTaskEnabled).toBe(true);
  await advanceToElapsed(253_000);
  expect(location.isBackgroundTaskEnabled).toBe(false);
});
