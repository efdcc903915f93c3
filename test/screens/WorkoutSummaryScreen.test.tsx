import { screen } from '@testing-library/react-native';

import type { WorkoutSession } from '../../src/domain/workout/types';
import { createFakeServices } from '../fakes/createFakeServices';
import { createRest, createTimedEffort } from '../fixtures/steps';
import { createSessionFixture } from '../fixtures/workouts';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  selectOption,
  type RenderOptions,
} from '../support/renderApp';
import { startWorkout } from '../support/workoutActions';

async function openSummary(overrides?: Partial<WorkoutSession>, options?: RenderOptions) {
  const services = await renderApp({ ...options, sessions: [createSessionFixture(overrides)] });
  await openTab('History');
  await selectOption('Workouts');
  await pressButton(/Tuesday 250s/);
  return services;
}

/** Paddles one 30 s effort. `writeError` makes every write fail. */
async function completeWorkout(writeError: Error | null = null) {
  const services = await startWorkout({ steps: [createTimedEffort(30)] });
  services.storage.writeError = writeError;
  await advanceTime(30_000);
  await screen.findByText('Completed');
  return services;
}

it('shows the totals', async () => {
  await openSummary();

  expect(screen.getByText('4:35')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 800 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Avg km/h: 10.5')).toBeOnTheScreen();
});

it("lists each effort in the paddler's units", async () => {
  await openSummary({}, { profile: { units: 'per500' } });

  expect(screen.getByLabelText('Effort 2: 1:02.5, 250 m, 2:05.0 /500 m')).toBeOnTheScreen();
});

it('shows the best effort and the drop-off', async () => {
  await openSummary({
    steps: [createTimedEffort(20), createTimedEffort(20)],
    stepResults: [
      { stepIndex: 0, durationMs: 20_000, distanceM: 100, isComplete: true },
      { stepIndex: 1, durationMs: 20_000, distanceM: 95, isComplete: true },
    ],
  });

  expect(screen.getByLabelText('Best effort: 100 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Drop-off: 5.0%')).toBeOnTheScreen();
});

it('marks an incomplete effort', async () => {
  await openSummary({
    steps: [createTimedEffort(20)],
    stepResults: [{ stepIndex: 0, durationMs: 5000, distanceM: 20, isComplete: false }],
  });

  expect(screen.getByLabelText('Effort 1: 0:05.0, 20 m, 14.4 km/h, Cut short')).toBeOnTheScreen();
});

it('explains a workout without work steps', async () => {
  await openSummary({ steps: [createRest(60)] });

  expect(screen.getByText(/has no work steps/)).toBeOnTheScreen();
});

it('opens with a speed chart when the workout completes', async () => {
  await completeWorkout();

  expect(screen.getByLabelText('Chart: Speed by time · km/h')).toBeOnTheScreen();
});

it('shows the results from memory while the write fails', async () => {
  await completeWorkout(new Error('database or disk is full'));

  expect(screen.getByText(/Not saved yet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Effort 1: 0:30.0, 120 m, 14.4 km/h')).toBeOnTheScreen();
});

it('removes the warning once the retried write succeeds', async () => {
  const { storage } = await completeWorkout(new Error('database or disk is full'));

  storage.writeError = null;
  await advanceTime(2000);

  expect(screen.queryByText(/Not saved yet/)).toBeNull();
  expect(await storage.sessions.listSessions()).toMatchObject([{ status: 'completed' }]);
});

it('loads the summary on Retry after a failed read', async () => {
  const services = createFakeServices();
  jest.spyOn(services.storage.tracks, 'listPoints').mockRejectedValueOnce(new Error('I/O error'));
  await openSummary({}, { services });

  await pressButton('Retry');

  expect(screen.getByText('4:35')).toBeOnTheScreen();
});

it('previews the report on Export PDF', async () => {
  await openSummary();

  await pressButton('Export PDF');

  expect(screen.getByTestId('pdf-view')).toHaveTextContent(/Workout report: Tuesday 250s/);
});

it('shares the track on Export GPX', async () => {
  const { documents } = await completeWorkout();

  await pressButton('Export GPX');

  expect(documents.sharedFiles[0]?.content.match(/<trkpt/g)).toHaveLength(30);
});

it('returns to an empty History after the session is deleted', async () => {
  await openSummary();

  await pressButton('Delete session');
  await pressButton('Delete');

  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
});

it('leads back from a finished workout to its entry in History', async () => {
  await completeWorkout();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /Tuesday 250s/ })).toHaveTextContent(/Today/);
});
