import {
  selectElapsedMs,
  selectRemainingValue,
  selectStepIndex,
} from '../../../../src/domain/workout/live/selectors';
import { isWorkoutActive } from '../../../../src/domain/workout/live/workoutState';
import { createFix } from '../../../fixtures/fixes';
import {
  createDistanceEffort,
  createRest,
  createTimedEffort,
  repeatSteps,
} from '../../../fixtures/steps';
import { startWorkoutDriver, WorkoutDriver } from '../../../support/WorkoutDriver';

const GPS_TIMINGS = [{}, { fixOffsetMs: 500 }, { fixOffsetMs: 750, latencyMs: 3000 }];

describe('start', () => {
  it('dates the session from the end of the countdown', () => {
    const { session } = startWorkoutDriver([createRest(30)]);

    expect(new Date(session.startedAt).toISOString()).toBe('2027-01-08T12:00:05.000Z');
  });

  it('creates no session when the countdown is cancelled', () => {
    const driver = new WorkoutDriver([createRest(30)]);

    driver.sendCommand('stop');

    expect(driver.state).toMatchObject({ status: 'cancelled', session: null });
  });
});

describe.each(GPS_TIMINGS)('with GPS timing %j', (timing) => {
  it('interpolates the end of a distance step', () => {
    const driver = startWorkoutDriver([createDistanceEffort(250), createRest(30)], timing);

    driver.moveBoat(100);

    expect(driver.results).toEqual([
      [62_500, 250],
      [30_000, 120],
    ]);
  });

  it('averages 5.0 m/s for 10 s at 5 m/s after a rest at 1 m/s', () => {
    const steps = [createRest(30), createTimedEffort(10), createRest(30)];
    const driver = startWorkoutDriver(steps, timing);

    driver.moveBoat(30, 1);
    driver.moveBoat(10, 5);
    driver.moveBoat(10, 1);

    expect(driver.results[1]).toEqual([10_000, 50]);
  });

  it('has 25 s elapsed and 150 m left after a pause with 30 m of drift', () => {
    const driver = startWorkoutDriver([createDistanceEffort(250)], timing);
    driver.moveBoat(25);

    driver.sendCommand('pause');
    driver.moveBoat(60, 0.5);
    driver.sendCommand('resume');

    expect(selectElapsedMs(driver.state, driver.nowMs)).toBe(25_000);
    expect(selectRemainingValue(driver.state, driver.nowMs)).toBe(150);
  });

  it('excludes a pause from the result of its step', () => {
    const driver = startWorkoutDriver([createDistanceEffort(250)], timing);
    driver.moveBoat(25);

    driver.sendCommand('pause');
    driver.moveBoat(2);
    driver.sendCommand('resume');
    driver.moveBoat(60);

    expect(driver.results).toEqual([[62_500, 250]]);
  });

  it('records a skipped step as incomplete', () => {
    const driver = startWorkoutDriver([createDistanceEffort(250), createRest(30)], timing);
    driver.moveBoat(20);

    driver.sendCommand('skip');
    driver.moveBoat(5);

    expect(driver.session.stepResults).toEqual([
      { stepIndex: 0, durationMs: 20_000, distanceM: 80, isComplete: false },
    ]);
  });

  it('accumulates no drift over 50 steps', () => {
    const steps = repeatSteps(25, [createDistanceEffort(51), createRest(7)]);
    const driver = startWorkoutDriver(steps, timing);

    driver.moveBoat(500);

    expect(driver.session).toMatchObject({ totalMs: 493_750, totalDistM: 1975 });
  });
});

describe('late and missing fixes', () => {
  it('begins the next step at the deadline, before a fix has reached it', () => {
    const driver = startWorkoutDriver([createTimedEffort(10), createRest(30)], { latencyMs: 3000 });

    driver.moveBoat(10);

    expect(selectStepIndex(driver.state)).toBe(1);
  });

  it('divides the distance of a GPS gap among the steps that ended in it', () => {
    const driver = startWorkoutDriver([createTimedEffort(10), createRest(20), createRest(60)]);
    driver.hasSignal = false;
    driver.moveBoat(39, 3);

    driver.hasSignal = true;
    driver.moveBoat(1, 3);

    expect(driver.results).toEqual([
      [10_000, 30],
      [20_000, 60],
    ]);
  });

  it('ends several timed steps on one late tick', () => {
    const driver = startWorkoutDriver([createTimedEffort(10), createRest(20), createRest(60)]);

    driver.applyEvent({ type: 'tick', nowMs: 47_300 });

    expect(driver.session.totalMs).toBe(30_000);
  });

  it('closes a completed workout with the measured distance when no further fix arrives', () => {
    const driver = startWorkoutDriver([createTimedEffort(30)]);
    driver.moveBoat(20);

    driver.hasSignal = false;
    driver.moveBoat(20);

    expect(isWorkoutActive(driver.state)).toBe(false);
    expect(driver.session).toMatchObject({ status: 'completed', totalMs: 30_000, totalDistM: 80 });
  });

  it('ends a distance step on a fix that is stamped before a pause and arrives during it', () => {
    const steps = [createDistanceEffort(100), createRest(30)];
    const driver = startWorkoutDriver(steps, { latencyMs: 3000 });
    driver.moveBoat(27);

    driver.sendCommand('pause');
    driver.moveBoat(60);

    expect(driver.results).toEqual([[25_000, 100]]);
    expect(selectRemainingValue(driver.state, driver.nowMs)).toBe(28);
  });

  it('pauses at the time of a fix that is ahead of the clock', () => {
    const driver = startWorkoutDriver([createRest(30)]);
    driver.moveBoat(9.5);
    driver.applyEvent({ type: 'fix', fix: createFix(10, 60) });

    driver.sendCommand('pause');

    expect(selectElapsedMs(driver.state, driver.nowMs)).toBe(10_000);
  });
});

describe('drift at rest', () => {
  it('adds nothing from a pause to the step', () => {
    const driver = startWorkoutDriver([createDistanceEffort(250)]);
    driver.moveBoat(25);

    driver.sendCommand('pause');
    driver.moveBoat(60, 0.1);
    driver.sendCommand('resume');
    driver.moveBoat(10);

    expect(selectRemainingValue(driver.state, driver.nowMs)).toBeCloseTo(110, 0);
  });

  it('adds nothing from a rest to a standing start', () => {
    const driver = startWorkoutDriver([createRest(60), createTimedEffort(10)]);

    driver.moveBoat(60, 0.1);
    driver.moveBoat(10, 5);

    expect(driver.session.stepResults[1]?.distanceM).toBeCloseTo(50, 0);
  });
});

describe('skip and stop', () => {
  it('skips one step on a double tap', () => {
    const driver = startWorkoutDriver(repeatSteps(3, [createRest(30)]));
    driver.moveBoat(5);

    driver.sendCommand('skip');
    driver.moveBoat(0.25);
    driver.sendCommand('skip');

    expect(selectStepIndex(driver.state)).toBe(1);
  });

  it('completes the workout when the last step is skipped', () => {
    const driver = startWorkoutDriver([createRest(30)]);
    driver.moveBoat(5);

    driver.sendCommand('skip');

    expect(driver.session.status).toBe('completed');
  });

  it('measures a stopped workout up to the stop', () => {
    const driver = startWorkoutDriver([createDistanceEffort(250)]);
    driver.moveBoat(20.5);

    driver.sendCommand('stop');
    driver.moveBoat(1);

    expect(driver.session).toMatchObject({ status: 'abandoned', totalMs: 20_500, totalDistM: 82 });
  });

  it('measures a workout that is stopped while paused up to the pause', () => {
    const driver = startWorkoutDriver([createDistanceEffort(250)]);
    driver.moveBoat(20);
    driver.sendCommand('pause');
    driver.moveBoat(30);

    driver.sendCommand('stop');

    expect(driver.session).toMatchObject({ status: 'abandoned', totalMs: 20_000, totalDistM: 80 });
  });
});

describe('output', () => {
  it('emits no track point during a pause, and marks the later ones with its duration', () => {
    const driver = startWorkoutDriver([createRest(60)]);
    driver.moveBoat(1);

    driver.sendCommand('pause');
    driver.moveBoat(30);
    driver.sendCommand('resume');
    driver.moveBoat(1);

    expect(driver.points).toMatchObject([
      { t: 1000, pausedMs: 0, cumDistM: 4 },
      { t: 2000, pausedMs: 30_000, cumDistM: 8 },
    ]);
  });

  it('returns the same state for a tick that changes nothing', () => {
    const driver = startWorkoutDriver([createRest(60)]);
    driver.moveBoat(5);
    const expectedState = driver.state;

    driver.moveBoat(0.75);

    expect(driver.state).toBe(expectedState);
  });

  it('keeps the same session object within a step', () => {
    const driver = startWorkoutDriver([createRest(60)]);
    const expectedSession = driver.session;

    driver.moveBoat(59);

    expect(driver.session).toBe(expectedSession);
  });
});
