import { fireEvent, screen } from '@testing-library/react-native';

import * as AppTextModule from '../../src/components/ui/AppText';
import { createFakeServices } from '../fakes/createFakeServices';
import { createDistanceEffort, createRest } from '../fixtures/steps';
import { dragUnlockSlider, holdStopButton } from '../support/liveActions';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { mockSystemBack } from '../support/systemBack';
import { prepareWorkout, startWorkout } from '../support/workoutActions';

describe('start', () => {
  it('is disabled at 40 m accuracy', async () => {
    const services = createFakeServices();
    services.location.accuracyM = 40;

    await prepareWorkout({ services });

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('is replaced by a settings button when location is denied', async () => {
    const services = createFakeServices();
    services.location.access = 'denied';

    await prepareWorkout({ services });

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  it('returns to the workout when the countdown is cancelled', async () => {
    await prepareWorkout();
    await pressButton('Start');

    await holdStopButton();

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('keeps the display on', async () => {
    const { device } = await startWorkout();

    expect(device.isKeptAwake).toBe(true);
  });
});

describe('display', () => {
  it('shows the step, what is left of it, the speed and the next step', async () => {
    await startWorkout();

    await advanceTime(85_000);

    expect(screen.getByRole('heading', { name: 'Effort 1 of 2' })).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: 'Work: 150 metres left' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed · km/h: 14.4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Next: Rest · 0:30')).toBeOnTheScreen();
  });

  it('shows the rate guide of the boat class', async () => {
    await startWorkout({ profile: { boatClass: 'C1' } });

    expect(screen.getByText('Aerobic · 30–38 spm')).toBeOnTheScreen();
  });

  it('shows the last effort in the rest', async () => {
    await startWorkout();

    await advanceTime(125_000);

    expect(screen.getByLabelText('Last effort: 1:02.5')).toBeOnTheScreen();
  });

  it.each([
    [3.5, 'Above target: 14.4'],
    [4.1, 'On target: 14.4'],
    [4.5, 'Below target: 14.4'],
  ])('labels 4 m/s against a target of %d m/s as "%s"', async (targetSpeedMps, expectedLabel) => {
    await startWorkout({ steps: [createDistanceEffort(250, { targetSpeedMps })] });

    await advanceTime(10_000);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows "GPS lost" while a timed step continues', async () => {
    const { location } = await startWorkout();

    location.hasSignal = false;
    await advanceTime(6000);

    expect(screen.getByRole('timer', { name: 'GPS lost: 0:54 left' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed · km/h: —')).toBeOnTheScreen();
  });

  it('reports a permission that is revoked during the workout', async () => {
    const { location } = await startWorkout();

    location.access = 'denied';
    await advanceTime(6000);

    expect(screen.getByRole('alert', { name: 'Location access is off' })).toBeOnTheScreen();
  });

  it('re-renders only the two clocks on a tick', async () => {
    const { location } = await startWorkout({ steps: [createRest(600)] });
    location.hasSignal = false;
    const renderText = jest.spyOn(AppTextModule, 'AppText');

    await advanceTime(1000);

    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual([
      '0:01 elapsed · 0 m',
      '9:59',
    ]);
  });

  it('returns to a workout that continued while no screen was mounted', async () => {
    const services = await startWorkout();
    screen.unmount();

    await advanceTime(20_000);
    await renderApp({ services });

    expect(screen.getByRole('timer', { name: 'Warm-up: 0:40 left' })).toBeOnTheScreen();
  });
});

describe('controls', () => {
  async function pauseAfterTenSeconds() {
    await startWorkout();
    await advanceTime(10_000);
    await pressButton('Pause');
    await advanceTime(30_000);
  }

  it('stops the clock on Pause', async () => {
    await pauseAfterTenSeconds();

    expect(screen.getByRole('timer', { name: 'Paused: 0:50 left' })).toBeOnTheScreen();
  });

  it('continues from the paused time and distance on Resume', async () => {
    await pauseAfterTenSeconds();

    await pressButton('Resume');
    await advanceTime(5000);

    expect(screen.getByText('0:15 elapsed · 60 m')).toBeOnTheScreen();
  });

  it('begins the next step on Skip', async () => {
    await startWorkout();
    await advanceTime(10_000);

    await pressButton('Skip');

    expect(screen.getByRole('timer', { name: 'Work: 250 metres left' })).toBeOnTheScreen();
  });

  it('opens the summary of an abandoned workout after the end button is held', async () => {
    await startWorkout();
    await advanceTime(130_500);

    await holdStopButton();
    await advanceTime(500);

    expect(await screen.findByText('Ended early')).toBeOnTheScreen();
    expect(screen.getByLabelText('Efforts: 1 of 2')).toBeOnTheScreen();
  });

  it('ignores the system back action', async () => {
    const pressSystemBack = mockSystemBack();
    await startWorkout();

    await pressSystemBack();

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('leaves only the unlock slider enabled under the touch lock', async () => {
    await startWorkout();

    await pressButton('Lock screen');

    expect(screen.getByRole('button', { disabled: false })).toHaveAccessibleName('Slide to unlock');
  });

  it('restores the controls when the slider is dragged', async () => {
    await startWorkout();
    await pressButton('Lock screen');

    await dragUnlockSlider();

    expect(screen.getByRole('button', { name: 'Skip' })).toBeEnabled();
  });
});

it('replaces the ring with a bar in a frame 150 points high', async () => {
  await startWorkout();

  fireEvent(screen.getByRole('timer'), 'layout', {
    nativeEvent: { layout: { width: 288, height: 150 } },
  });

  expect(screen.getByRole('progressbar', { name: 'Step remaining' })).toBeOnTheScreen();
});
