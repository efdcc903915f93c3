import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../fakes/createFakeServices';
import { createAbortedRaceFixture, createRaceFixture } from '../../fixtures/races';
import { advanceTime, openTab, pressButton, renderApp } from '../../support/renderApp';

it('shows the empty state without races', async () => {
  await renderApp();

  expect(screen.getByText('No races yet — start your first race.')).toBeOnTheScreen();
});

it('lists the last three races with their target deltas', async () => {
  const races = [1, 2, 3, 4].map((day) =>
    createRaceFixture({
      id: `race-${day}`,
      startedAt: Date.UTC(2027, 0, day),
      finishedMs: 250_000 + day * 1000,
      targetMs: 253_000,
    }),
  );

  await renderApp({ races });

  const badges = screen.getAllByText(/ahead|behind|On target/);
  expect(badges.map((badge) => badge.props.children)).toEqual([
    '1.0 s behind',
    'On target',
    '1.0 s ahead',
  ]);
});

it('sums the distance since Monday', async () => {
  await renderApp({
    races: [
      createRaceFixture({ id: 'this-week' }),
      createAbortedRaceFixture({ id: 'aborted' }),
      createRaceFixture({ id: 'last-week', startedAt: Date.UTC(2027, 0, 2) }),
    ],
  });

  expect(screen.getByLabelText('This week: 1.3 km')).toBeOnTheScreen();
});

it.each([
  [15, 'GPS good'],
  [15.1, 'GPS weak'],
  [0, 'No fix'],
])('shows accuracyM %d as "%s"', async (accuracyM, expectedStatus) => {
  const { location } = await renderApp();
  location.accuracyM = accuracyM;

  await advanceTime(1000);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

describe('with location denied', () => {
  function renderDeniedHome() {
    const services = createFakeServices();
    services.location.access = 'denied';
    return renderApp({ services });
  }

  it('shows the GPS as off', async () => {
    await renderDeniedHome();

    expect(screen.getByText('GPS off')).toBeOnTheScreen();
  });

  it('opens the system settings from a banner', async () => {
    const { device } = await renderDeniedHome();

    await pressButton('Turn on');

    expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

it('turns the GPS off when another tab is shown', async () => {
  const { location } = await renderApp();
  expect(location.isWatchEnabled).toBe(true);

  await openTab('History');

  expect(location.isWatchEnabled).toBe(false);
});
