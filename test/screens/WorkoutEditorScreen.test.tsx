import { fireEvent, screen } from '@testing-library/react-native';

import { createStepFixture } from '../fixtures/steps';
import { createWorkoutFixture } from '../fixtures/workouts';
import {
  listCustomWorkouts,
  openCustomWorkout,
  openNewWorkout,
  toggleStep,
} from '../support/libraryActions';
import { advanceTime, enterText, pressButton, selectOption } from '../support/renderApp';
import { mockSystemBack } from '../support/systemBack';

describe('saving', () => {
  it('stores the name, focus and description', async () => {
    const services = await openNewWorkout();
    await enterText('Name', ' Club night ');
    fireEvent(screen.getByLabelText('Focus'), 'valueChange', 'power');
    await enterText('Description', 'With the juniors');

    await pressButton('Save');

    expect(await listCustomWorkouts(services)).toMatchObject([
      { name: 'Club night', focus: 'power', description: 'With the juniors' },
    ]);
  });

  it('stores every field of a step', async () => {
    const services = await openNewWorkout();
    await enterText('Name', 'Club night');
    await toggleStep(2);
    await selectOption('Time');
    await enterText('Step time', '1:30');
    await pressButton(/^Intensity/);
    await selectOption('Threshold');
    await enterText('Rate, spm', '80');
    await enterText('Speed, km/h', '14,4');
    await enterText('Spoken cue', 'Stay long');

    await pressButton('Save');

    expect((await listCustomWorkouts(services))[0]?.steps[1]).toEqual({
      order: 1,
      type: 'work',
      mode: 'time',
      value: 90,
      intensity: 'threshold',
      targetRate: 80,
      targetSpeedMps: 4,
      cue: 'Stay long',
    });
  });

  it('returns to the updated detail after an edit', async () => {
    await openCustomWorkout(createWorkoutFixture());
    await pressButton('Edit');
    await enterText('Name', 'Renamed');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Renamed' })).toBeOnTheScreen();
  });

  it('stores an untouched workout unchanged', async () => {
    const workout = createWorkoutFixture({
      steps: [createStepFixture({ targetSpeedMps: 4.123456 })],
    });
    const services = await openCustomWorkout(workout, { profile: { units: 'per500' } });
    const saveWorkout = jest.spyOn(services.storage.workouts, 'saveWorkout');
    await pressButton('Edit');
    await toggleStep(1);

    await pressButton('Save');

    expect(saveWorkout).toHaveBeenLastCalledWith(workout);
  });

  it('stores one workout for a double tap', async () => {
    const services = await openNewWorkout();
    await enterText('Name', 'Club night');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect(await listCustomWorkouts(services)).toHaveLength(1);
  });

  it('keeps the draft after a failed write, so that a retry stores it', async () => {
    const services = await openNewWorkout();
    jest
      .spyOn(services.storage.workouts, 'saveWorkout')
      .mockRejectedValueOnce(new Error('disk full'));
    await enterText('Name', 'Club night');
    await pressButton('Save');
    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();

    await pressButton('Save');

    expect(await listCustomWorkouts(services)).toMatchObject([{ name: 'Club night' }]);
  });
});

describe('validation', () => {
  it('requires a name', async () => {
    await openNewWorkout();

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Enter a name' })).toBeOnTheScreen();
  });

  it('reports an error when its field loses focus, not while typing', async () => {
    await openNewWorkout();
    await toggleStep(1);
    await enterText('Step time', '2');
    expect(screen.queryByText('Minimum 5 s')).toBeNull();

    fireEvent(screen.getByLabelText('Step time'), 'blur');
    await advanceTime(0);

    expect(screen.getByText('Minimum 5 s')).toBeOnTheScreen();
  });

  it('expands the first invalid step on Save', async () => {
    await openNewWorkout();
    await enterText('Name', 'Club night');
    await toggleStep(2);
    await enterText('Speed, km/h', '40');
    await toggleStep(3);
    await enterText('Step time', '2');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Step 2:/ })).toBeExpanded();
    expect(screen.getByRole('alert')).toHaveTextContent('Use 1.8 to 28.8 km/h');
  });

  it('clears an error once its field is corrected', async () => {
    await openNewWorkout();
    await toggleStep(1);
    await enterText('Step time', '2');
    await pressButton('Save');

    await enterText('Step time', '20');

    expect(screen.queryByText('Minimum 5 s')).toBeNull();
  });

  it('requires a step until one is added', async () => {
    await openCustomWorkout(createWorkoutFixture({ steps: [createStepFixture()] }));
    await pressButton('Edit');
    await toggleStep(1);
    await pressButton('Remove');
    await pressButton('Save');
    expect(screen.getByText('Add at least one step')).toBeOnTheScreen();

    await pressButton('Add work step');

    expect(screen.queryByText('Add at least one step')).toBeNull();
  });
});

describe('leaving', () => {
  it('closes an unchanged draft without a confirmation dialog', async () => {
    await openNewWorkout();
    await toggleStep(2);

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Workouts' })).toBeOnTheScreen();
  });

  it('keeps the draft on "Keep editing"', async () => {
    await openNewWorkout();
    await enterText('Name', 'Club night');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Club night');
  });

  it('leaves without saving on "Discard"', async () => {
    const services = await openNewWorkout();
    await enterText('Name', 'Club night');
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Workouts' })).toBeOnTheScreen();
    expect(await listCustomWorkouts(services)).toEqual([]);
  });

  it('asks on the system back action after steps were reordered', async () => {
    const pressSystemBack = mockSystemBack();
    await openNewWorkout();
    await toggleStep(1);
    await pressButton('Move down');

    await pressSystemBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
