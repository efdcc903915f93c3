import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { createAbortedRaceFixture, createRaceFixture } from '../fixtures/races';
import { holdStopButton } from '../support/liveActions';
import { startRace } from '../support/raceActions';
import { advanceTime, enterText, pressButton } from '../support/renderApp';
import { dragAcrossChart, openRaceSummary, tapChart } from '../support/resultActions';

async function deleteRace() {
  await pressButton('Delete race');
  await pressButton('Delete');
}

describe('analysis', () => {
  it('marks the best race', async () => {
    await openRaceSummary();

    expect(screen.getByText('Personal best')).toBeOnTheScreen();
  });

  it('compares each split with the best race and the plan', async () => {
    const bestRace = createRaceFixture({ id: 'best', finishedMs: 245_000 });
    const plannedSplits = createRaceFixture({ finishedMs: 260_000 }).splits;

    await openRaceSummary({ races: [createRaceFixture({ plannedSplits }), bestRace] });

    expect(
      screen.getByLabelText(
        'Split at 200 m: 25.0, total 0:50.0, +0.5 against best, −1.0 against plan',
      ),
    ).toBeOnTheScreen();
  });

  it('ignores a faster race in another boat class', async () => {
    const doubleRace = createRaceFixture({ id: 'double', boatClass: 'K2', finishedMs: 230_000 });

    await openRaceSummary({ races: [createRaceFixture(), doubleRace] });

    expect(screen.getByLabelText('Split at 100 m: 25.0, total 0:25.0')).toBeOnTheScreen();
  });

  it('shows the speed of a touched section in the chosen units', async () => {
    await openRaceSummary({ profile: { units: 'per500' } });

    await tapChart({ x: 246, y: 0 });

    expect(screen.getByText('950–1000 m · 2:05.0 /500 m')).toBeOnTheScreen();
  });

  it('follows a horizontal drag across the chart', async () => {
    await openRaceSummary();

    await dragAcrossChart(246, 0);

    expect(screen.getByText('0–50 m · 14.4 km/h')).toBeOnTheScreen();
  });

  it('steps through the chart with a screen reader', async () => {
    await openRaceSummary();
    const incrementEvent = { nativeEvent: { actionName: 'increment' } };

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', incrementEvent);
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', incrementEvent);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: '50–100 m · 14.4 km/h',
    });
  });

  it('shows the completed splits of an aborted race', async () => {
    await openRaceSummary({ races: [createAbortedRaceFixture()] }, /Aborted/);

    expect(screen.getByText('Covered 320 m')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Split at/)).toHaveLength(3);
  });

  it('explains why a race aborted at the start has no splits', async () => {
    await openRaceSummary({ races: [createAbortedRaceFixture({ coveredM: 0 })] }, /Aborted/);

    expect(
      screen.getByText('This race stopped before the first split at 100 m.'),
    ).toBeOnTheScreen();
  });

  it('reports a race that no longer exists', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage.races, 'getRace').mockResolvedValue(null);

    await openRaceSummary({ services });

    expect(screen.getByText('Race not found')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('keeps the race if the confirmation is cancelled', async () => {
    const { storage } = await openRaceSummary();

    await pressButton('Delete race');
    await pressButton('Cancel');

    expect(await storage.races.listRaces()).toHaveLength(1);
  });

  it('returns to a list without the race', async () => {
    await openRaceSummary();

    await deleteRace();

    expect(screen.getByText('No races yet — start your first race.')).toBeOnTheScreen();
  });

  it('deletes the report file of the race', async () => {
    const { documents } = await openRaceSummary();
    await pressButton('Export PDF');
    await pressButton('Back');
    expect(documents.files.size).toBe(1);

    await deleteRace();

    expect(documents.files.size).toBe(0);
  });

  it('reports a failed deletion', async () => {
    const { storage } = await openRaceSummary();
    storage.writeError = new Error('disk full');

    await deleteRace();

    expect(screen.getByText("Couldn't delete this race. Try again.")).toBeOnTheScreen();
  });
});

describe('a race whose write has failed', () => {
  /** Returns with the storage writable again, before the next automatic retry. */
  async function stopUnsavedRace() {
    const { storage } = await startRace();
    storage.writeError = new Error('disk full');
    await advanceTime(30_000);
    await holdStopButton();
    storage.writeError = null;
    return storage;
  }

  it('is displayed from memory with a warning', async () => {
    await stopUnsavedRace();

    expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
    expect(screen.getByText('Covered 120 m')).toBeOnTheScreen();
  });

  it('removes the warning after a successful retry', async () => {
    await stopUnsavedRace();

    await pressButton('Retry');

    expect(screen.queryByText(/^Not saved yet/)).toBeNull();
  });

  it('keeps notes that are saved before the retry', async () => {
    const storage = await stopUnsavedRace();

    await pressButton('Add notes');
    await enterText('Notes', 'Capsized');
    await pressButton('Save');
    await advanceTime(5000);

    expect(await storage.races.listRaces()).toMatchObject([
      { status: 'aborted', notes: 'Capsized' },
    ]);
  });

  it('does not block saving the notes of a stored race', async () => {
    const { storage } = await startRace({ races: [createRaceFixture()] });
    jest.spyOn(storage, 'runTransaction').mockRejectedValue(new Error('disk full'));
    await advanceTime(30_000);
    await holdStopButton();
    await pressButton('Back');
    await pressButton(/4:10\.0/);

    await pressButton('Add notes');
    await enterText('Notes', 'Headwind');
    await pressButton('Save');

    expect(await storage.races.getRace('race-1')).toMatchObject({ notes: 'Headwind' });
  });

  it('stays deleted after the retry delay', async () => {
    const storage = await stopUnsavedRace();

    await deleteRace();
    await advanceTime(5000);

    expect(await storage.races.listRaces()).toEqual([]);
  });
});
