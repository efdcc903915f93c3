import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../fakes/createFakeServices';
import { createWorkoutFixture } from '../../fixtures/workouts';
import { openLibrary } from '../../support/libraryActions';
import { enterText, openTab, pressButton, renderApp, selectOption } from '../../support/renderApp';

it('lists the guided workouts with their focus and duration', async () => {
  await openLibrary();

  expect(screen.getByRole('radio', { name: 'Guided (60)' })).toBeChecked();
  expect(screen.getByLabelText('8 × 250 m at race pace, Race fitness, ~40 min')).toBeOnTheScreen();
});

it('filters by focus', async () => {
  await openLibrary();

  await selectOption('Power');

  expect(screen.getByText('Standing starts')).toBeOnTheScreen();
  expect(screen.queryByText('Flying 50s')).toBeNull();
});

it('lists only custom workouts under My workouts', async () => {
  await openLibrary({ workouts: [createWorkoutFixture({ name: 'Mine' })] });

  await selectOption('My workouts');

  expect(screen.getByText('Mine')).toBeOnTheScreen();
  expect(screen.queryByText('Flying 50s')).toBeNull();
});

it('opens the editor from the empty My workouts', async () => {
  await openLibrary();
  await selectOption('My workouts');

  await pressButton('Create a workout');

  expect(screen.getByRole('heading', { name: 'New workout' })).toBeOnTheScreen();
});

it('offers to clear a filter that matches no workout', async () => {
  await openLibrary({ workouts: [createWorkoutFixture({ name: 'Mine', focus: 'speed' })] });
  await selectOption('My workouts');
  await selectOption('Power');

  await pressButton('Show all workouts');

  expect(screen.getByText('Mine')).toBeOnTheScreen();
});

it('clears the focus filter so that a new workout is listed', async () => {
  await openLibrary();
  await selectOption('Power');
  await pressButton('New workout');
  await enterText('Name', 'Club 500s');

  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Club 500s, Race fitness/ })).toBeOnTheScreen();
});

it('retries a failed load', async () => {
  const { storage } = await renderApp();
  jest.spyOn(storage.workouts, 'listWorkouts').mockRejectedValueOnce(new Error('read failed'));
  await openTab('Workouts');

  await pressButton('Retry');

  expect(screen.getByText('Flying 50s')).toBeOnTheScreen();
});

it('replaces outdated built-in workouts at launch', async () => {
  const services = createFakeServices();
  const outdatedWorkout = createWorkoutFixture({
    id: 'speed-flying-50s',
    builtIn: true,
    name: 'Outdated',
  });
  await services.storage.workouts.replaceBuiltInWorkouts([outdatedWorkout]);

  await openLibrary({ services });

  expect(screen.getByText('Flying 50s')).toBeOnTheScreen();
  expect(await services.storage.workouts.listWorkouts()).toHaveLength(60);
});
