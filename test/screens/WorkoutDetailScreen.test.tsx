import { fireEvent, screen } from '@testing-library/react-native';

import { createWorkoutFixture } from '../fixtures/workouts';
import { listCustomWorkouts, openCustomWorkout, openLibrary } from '../support/libraryActions';
import { pressButton, type RenderOptions } from '../support/renderApp';

async function openGuidedWorkout(options?: RenderOptions) {
  const services = await openLibrary(options);
  await pressButton(/^8 × 250 m at race pace/);
  return services;
}

it('shows a repeated effort once, with its count', async () => {
  await openGuidedWorkout();

  expect(screen.getByText('Repeat 8 times')).toBeOnTheScreen();
  expect(screen.getAllByText('250 m')).toHaveLength(1);
});

it('totals the efforts', async () => {
  await openGuidedWorkout();

  expect(screen.getByLabelText('Efforts: 8')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total work: 2.0 km')).toBeOnTheScreen();
});

it("shows the rate guide of the profile's boat class", async () => {
  await openGuidedWorkout({ profile: { boatClass: 'C1' } });

  expect(screen.getByText('1000 m pace · 52–62 spm')).toBeOnTheScreen();
});

it('opens an editable copy after duplicating', async () => {
  await openGuidedWorkout();

  await pressButton('Duplicate to My workouts');

  expect(
    await screen.findByRole('heading', { name: '8 × 250 m at race pace (copy)' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

it('returns from a copy to My workouts', async () => {
  await openGuidedWorkout();
  await pressButton('Duplicate to My workouts');

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'My workouts' })).toBeChecked();
  expect(screen.getByText('8 × 250 m at race pace (copy)')).toBeOnTheScreen();
});

it('makes one copy for a double tap', async () => {
  const services = await openGuidedWorkout();

  fireEvent.press(screen.getByRole('button', { name: 'Duplicate to My workouts' }));
  await pressButton('Duplicate to My workouts');

  expect(await listCustomWorkouts(services)).toHaveLength(1);
});

it('keeps the workout when the deletion is cancelled', async () => {
  const services = await openCustomWorkout(createWorkoutFixture());
  await pressButton('Delete workout');

  await pressButton('Cancel');

  expect(await listCustomWorkouts(services)).toHaveLength(1);
});

it('reports a failed deletion', async () => {
  const { storage } = await openCustomWorkout(createWorkoutFixture());
  jest.spyOn(storage.workouts, 'deleteWorkout').mockRejectedValueOnce(new Error('disk full'));
  await pressButton('Delete workout');

  await pressButton('Delete');

  expect(screen.getByText("Couldn't delete the workout. Try again.")).toBeOnTheScreen();
});
