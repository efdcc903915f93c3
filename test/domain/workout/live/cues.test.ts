import {
  createDistanceEffort,
  createRest,
  createTimedEffort,
  repeatSteps,
} from '../../../fixtures/steps';
import { startWorkoutDriver, WorkoutDriver } from '../../../support/WorkoutDriver';

describe('step cue', () => {
  it('follows a spoken, haptic countdown at the start', () => {
    const warmUp = createTimedEffort(600, { type: 'warmup', cue: 'Start easy' });
    const driver = new WorkoutDriver([warmUp]);

    driver.moveBoat(5);

    expect(driver.announcements.map(({ text, haptic }) => [text, haptic])).toEqual([
      ['Starting in 5 seconds', undefined],
      ['3', 'countdown'],
      ['2', 'countdown'],
      ['1', 'countdown'],
      ['And now, warm-up, 10 minutes. Start easy', 'countdown'],
    ]);
  });

  it('says "5 of 8" and "250 metres" at the fifth effort of 8 × 250 m', () => {
    const effort = createDistanceEffort(250, { cue: 'Long strokes' });
    const driver = startWorkoutDriver(repeatSteps(8, [effort, createRest(30)]));

    driver.moveBoat(4 * 92.5);

    expect(driver.spokenLines.at(-1)).toBe(
      'And go, effort 5 of 8, 250 metres, at 1000 metre pace. Long strokes',
    );
  });

  it('counts efforts within their set', () => {
    const effort = createTimedEffort(10, { intensity: 'sprint' });
    const set = [effort, createRest(20), effort, createRest(60)];
    const driver = startWorkoutDriver(repeatSteps(3, set));

    driver.moveBoat(100);

    expect(driver.spokenLines.at(-1)).toBe('And go, set 2, effort 1 of 2, 10 seconds, sprint.');
  });

  it('includes the target rate of the step', () => {
    const driver = new WorkoutDriver([createTimedEffort(90, { targetRate: 100 })]);

    driver.moveBoat(5);

    expect(driver.spokenLines.at(-1)).toBe(
      'And go, effort 1 of 1, 1 minute 30 seconds, at 1000 metre pace, rate 100.',
    );
  });

  it('announces only the current step after suspended timers', () => {
    const driver = startWorkoutDriver([createRest(20), createTimedEffort(10), createRest(60)]);

    driver.applyEvent({ type: 'tick', nowMs: 35_000 });

    expect(driver.spokenLines).toEqual(['And now, rest, 1 minute.', 'GPS lost']);
  });

  it('waits for the end of a pause when a late fix changes the step', () => {
    const steps = [createDistanceEffort(100), createRest(30)];
    const driver = startWorkoutDriver(steps, { latencyMs: 3000 });
    driver.moveBoat(27);

    driver.sendCommand('pause');
    driver.moveBoat(60);
    driver.sendCommand('resume');

    expect(driver.spokenLines.slice(-4)).toEqual([
      'Workout paused',
      'Workout resumed',
      'And now, rest, 30 seconds.',
      'That effort took 25 seconds.',
    ]);
  });
});

describe('warning', () => {
  it('names the next step 10 s before a timed step ends', () => {
    const driver = startWorkoutDriver([createRest(60), createDistanceEffort(250)]);

    driver.moveBoat(55);

    expect(driver.announcements).toMatchObject([
      { atMs: 50_000, text: 'Coming up in 10 seconds, effort 1 of 1, 250 metres.' },
    ]);
  });

  it('is timed from the current speed in a distance step', () => {
    const driver = startWorkoutDriver([createDistanceEffort(250), createRest(120)]);

    driver.moveBoat(60);

    expect(driver.announcements).toMatchObject([
      { atMs: 52_500, text: 'Coming up in 10 seconds, rest, 2 minutes.' },
    ]);
  });

  it.each([createTimedEffort(10), createDistanceEffort(40)])(
    'is omitted in a $mode step that lasts 10 s',
    (step) => {
      const driver = new WorkoutDriver([step, createRest(60)]);

      driver.moveBoat(20);

      expect(driver.spokenLines.join()).not.toContain('Coming up');
    },
  );

  it('is omitted when the first tick comes with 4 s left', () => {
    const driver = startWorkoutDriver([createTimedEffort(30), createRest(60)]);

    driver.applyEvent({ type: 'tick', nowMs: 26_000 });

    expect(driver.spokenLines).toEqual(['GPS lost']);
  });
});

it('plays a haptic 3-2-1 before an effort that follows a timed step', () => {
  const driver = startWorkoutDriver([createRest(8), createTimedEffort(8), createRest(60)]);

  driver.moveBoat(15);

  expect(driver.announcements.map(({ atMs, haptic }) => [atMs, haptic])).toEqual([
    [5000, 'countdown'],
    [6000, 'countdown'],
    [7000, 'countdown'],
    [8000, 'start'],
  ]);
});

describe('effort result', () => {
  it('is the time of a distance effort', () => {
    const driver = startWorkoutDriver([createDistanceEffort(250), createRest(60)]);

    driver.moveBoat(70);

    expect(driver.spokenLines.at(-1)).toBe('That effort took 1 minute 2.5 seconds.');
  });

  it('is the distance of a timed effort, once a late fix has measured it', () => {
    const driver = startWorkoutDriver([createTimedEffort(10), createRest(60)], { latencyMs: 3000 });

    driver.moveBoat(20);

    expect(driver.announcements).toMatchObject([
      { atMs: 10_000, text: 'And now, rest, 1 minute.' },
      { atMs: 13_000, text: 'That effort covered 40 metres.' },
    ]);
  });

  it('is omitted when another effort follows at once', () => {
    const driver = startWorkoutDriver([createTimedEffort(10), createTimedEffort(60)]);

    driver.moveBoat(20);

    expect(driver.spokenLines.join()).not.toContain('That effort');
  });

  it('is omitted for a skipped effort', () => {
    const driver = startWorkoutDriver([createDistanceEffort(250), createRest(60)]);
    driver.moveBoat(20);

    driver.sendCommand('skip');
    driver.moveBoat(5);

    expect(driver.spokenLines).toEqual(['And now, rest, 1 minute.']);
  });
});

it('announces the completion of a single 30 s step once', () => {
  const driver = startWorkoutDriver([createTimedEffort(30)], { fixOffsetMs: 500 });

  driver.moveBoat(60);

  expect(driver.session.status).toBe('completed');
  expect(driver.spokenLines).toEqual([
    'Nearly there, 10 seconds to go.',
    'Well done. Workout complete.',
    'That effort covered 120 metres.',
  ]);
});
