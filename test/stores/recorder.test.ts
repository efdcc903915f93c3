import { createSteadyFixes } from '../fixtures/fixes';
import { RACE_SETTINGS, startStoreRace } from '../support/storeHarness';

it('tracks a race that starts while the previous finish is being spoken', async () => {
  const { stores, voice, deliverFixes } = await startStoreRace({ distanceM: 500 });
  voice.utteranceDurationMs = 3000;
  const fixes = createSteadyFixes(146);
  // The first race finishes at 125 s, and the second starts at 126 s.
  await deliverFixes(fixes.slice(0, 127));

  stores.race.armRace(RACE_SETTINGS);
  stores.race.startArmedRace();
  await deliverFixes(fixes.slice(127));

  expect(stores.race.getState().recording?.progress.cumDistM).toBeCloseTo(80);
});
