import { max, pairs, sum } from 'd3-array';
import * as fc from 'fast-check';

import { selectSpeedMps } from '../../src/domain/recording/signal';
import { selectElapsedMs, selectRemainingValue } from '../../src/domain/workout/live/selectors';
import { getAppStores } from '../../src/stores/appStores';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFaultyDeliveries, type Delivery } from '../fixtures/faultyDeliveries';
import {
  createDistanceEffort,
  createRest,
  createTimedEffort,
  repeatSteps,
} from '../fixtures/steps';
import { createWorkoutFixture } from '../fixtures/workouts';
import { createStoreHarness } from '../support/storeHarness';

const COMMANDS = ['pauseWorkout', 'resumeWorkout', 'resumeWorkout', 'skipStep'] as const;

/** Takes 138 s at 4 m/s, unless it is paused or a step is skipped. */
const WORKOUT = createWorkoutFixture({
  steps: repeatSteps(4, [
    createDistanceEffort(50),
    createRest(5),
    createTimedEffort(12),
    createRest(5),
  ]),
});

/** `commands` repeat, one after each delivery. Only the first `deliveryCount` deliveries arrive. */
type Scenario = {
  deliveries: Delivery[];
  deliveryCount: number;
  latencyMs: number;
  commands: ((typeof COMMANDS)[number] | null)[];
};

const scenarios: fc.Arbitrary<Scenario> = fc.record({
  deliveries: createFaultyDeliveries(200),
  deliveryCount: fc.integer({ min: 20, max: 150 }),
  latencyMs: fc.nat(3000),
  commands: fc.array(
    fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, fc.constantFrom(...COMMANDS)),
    { minLength: 10, maxLength: 40 },
  ),
});

/** Runs the workout with suspended timers, as on a locked Android phone. */
async function runWorkout({ deliveries, deliveryCount, latencyMs, commands }: Scenario) {
  jest.clearAllTimers();
  const { stores, storage, voice, location } = await createStoreHarness({
    areTimersSuspended: true,
  });
  voice.utteranceDurationMs = 4000;
  const { workout } = stores;
  const enqueueWrite = jest.spyOn(workout.writes, 'enqueueWrite');
  const startEpochMs = Date.now();
  workout.startWorkout(WORKOUT, 'K1');
  const snapshots = [workout.getState()];
  workout.subscribe((snapshot) => snapshots.push(snapshot));

  for (const [index, { fixes, isWriteFailing }] of deliveries.slice(0, deliveryCount).entries()) {
    const readings = fixes.map((fix) => ({ ...fix, timestamp: startEpochMs + fix.timeMs }));
    const arrivalEpochMs = (max(readings, (reading) => reading.timestamp) ?? 0) + latencyMs;
    await jest.advanceTimersByTimeAsync(Math.max(0, arrivalEpochMs - Date.now()));
    storage.writeError = isWriteFailing ? new Error('database or disk is full') : null;
    location.emitReadings(readings);
    const command = commands[index % commands.length];
    if (command) workout[command]();
  }
  await jest.advanceTimersByTimeAsync(0);
  storage.writeError = null;

  const points = enqueueWrite.mock.calls.flatMap(([, newPoints]) => newPoints);
  const session = workout.getState().recording!.session!;
  return { storage, voice, workout, snapshots, points, session };
}

function checkProperty(
  assertWorkout: (run: Awaited<ReturnType<typeof runWorkout>>) => void | Promise<void>,
) {
  return fc.assert(
    fc.asyncProperty(scenarios, async (scenario) => assertWorkout(await runWorkout(scenario))),
    { numRuns: 25 },
  );
}

it('emits points whose time increases and whose distance never decreases', () =>
  checkProperty(({ points }) => {
    const invalidPairs = pairs(points).filter(
      ([from, to]) => to.t <= from.t || to.cumDistM < from.cumDistM,
    );

    expect(invalidPairs).toEqual([]);
  }));

it('records step results that sum to the time and distance at the stop', () =>
  checkProperty(({ workout }) => {
    const { recording, nowMs } = workout.getState();
    const expectedMs = selectElapsedMs(recording!, nowMs);

    workout.stopRecording();

    const { stepResults, totalDistM } = workout.getState().recording!.session!;
    expect(sum(stepResults, (result) => result.durationMs)).toBe(expectedMs);
    expect(sum(stepResults, (result) => result.distanceM)).toBeCloseTo(totalDistM, 5);
  }));

it('measures every step to within two seconds of travel at the true speed', () =>
  checkProperty(({ workout, session }) => {
    const { measuredEnds } = workout.getState().recording!;

    for (const { durationMs, distanceM } of session.stepResults.slice(0, measuredEnds.length)) {
      expect(Math.abs(distanceM - (4 * durationMs) / 1000)).toBeLessThanOrEqual(8);
    }
  }));

it('ends every complete step at exactly its planned value', () =>
  checkProperty(({ session }) => {
    for (const result of session.stepResults.filter(({ isComplete }) => isComplete)) {
      const { mode, value } = session.steps[result.stepIndex]!;
      expect(mode === 'time' ? result.durationMs / 1000 : result.distanceM).toBe(value);
    }
  }));

it('displays and speaks only finite, non-negative numbers', () =>
  checkProperty(({ snapshots, voice, session }) => {
    const values = snapshots.map(({ recording, nowMs }) => [
      selectElapsedMs(recording!, nowMs),
      selectRemainingValue(recording!, nowMs),
      selectSpeedMps(recording!),
    ]);
    const results = session.stepResults.map(Object.values);

    expect([values, results, voice.spokenLines].join()).not.toMatch(/NaN|Infinity|undefined|,-/);
  }));

it('never overlaps utterances', () =>
  checkProperty(({ voice }) => {
    expect(voice.overlapCount).toBe(0);
  }));

it('stores the session and every point once writes succeed', () =>
  checkProperty(async ({ workout, storage, session, points }) => {
    await workout.writes.flushWrites();

    expect(await storage.sessions.getSession(session.id)).toEqual(session);
    expect(await storage.tracks.listPoints(session.id)).toEqual(points);
  }));

it('closes a workout that is killed at any step, with its stored results and points', () =>
  checkProperty(async ({ storage, session: { id } }) => {
    const storedSession = await storage.sessions.getSession(id);
    const expectedPoints = await storage.tracks.listPoints(id);
    fc.pre(storedSession !== null && storedSession.status !== 'completed');

    await getAppStores(createFakeServices({ storage })).startup.startApp();

    expect(await storage.sessions.getSession(id)).toMatchObject({
      status: 'abandoned',
      stepResults: storedSession.stepResults,
    });
    expect(await storage.tracks.listPoints(id)).toEqual(expectedPoints);
  }));
