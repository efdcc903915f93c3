import { screen } from '@testing-library/react-native';

import { createAbortedRaceFixture, createRaceFixture } from '../fixtures/races';
import { enterText, pressButton } from '../support/renderApp';
import { openRaceSummary } from '../support/resultActions';

describe('official time', () => {
  async function saveOfficialTime(text: string) {
    await pressButton('Edit official time');
    await enterText('Official time', text);
    await pressButton('Save');
  }

  it('replaces the result and keeps the GPS time visible', async () => {
    await openRaceSummary();

    await saveOfficialTime('411.825');

    expect(screen.getByText('4:11.825')).toBeOnTheScreen();
    expect(screen.getByText('GPS time 4:10.0')).toBeOnTheScreen();
  });

  it('determines the target delta', async () => {
    await openRaceSummary({ races: [createRaceFixture({ targetMs: 251_000 })] });

    await saveOfficialTime('4:12.4');

    expect(screen.getByText('1.4 s behind')).toBeOnTheScreen();
  });

  it('names the format and keeps invalid text', async () => {
    await openRaceSummary();

    await saveOfficialTime('4:75');

    expect(screen.getByText(/^Use mm:ss with up to three decimals/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Official time')).toHaveDisplayValue('4:75');
  });

  it('can be cleared', async () => {
    const { storage } = await openRaceSummary();
    await saveOfficialTime('4:12.4');

    await pressButton('Edit official time');
    await pressButton('Clear');

    expect(await storage.races.getRace('race-1')).toMatchObject({ officialMs: null });
  });

  it('is not offered for an aborted race', async () => {
    await openRaceSummary({ races: [createAbortedRaceFixture()] }, /Aborted/);

    expect(screen.queryByRole('button', { name: 'Edit official time' })).toBeNull();
  });
});

describe('notes', () => {
  async function typeNotes(text: string) {
    const services = await openRaceSummary();
    await pressButton('Add notes');
    await enterText('Notes', text);
    return services;
  }

  it.each([
    ['markup and emoji', '<script>"a" & \'b\'</script> 🚣'],
    ['500 unbroken characters', 'W'.repeat(500)],
  ])('displays %s as typed', async (_, text) => {
    await typeNotes(text);

    await pressButton('Save');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('refuses more than 500 characters without truncating them', async () => {
    const { storage } = await typeNotes('a'.repeat(503));

    await pressButton('Save');

    expect(screen.getByText('Notes can have 500 characters. Remove 3 to save.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('a'.repeat(503));
    expect(await storage.races.getRace('race-1')).toMatchObject({ notes: '' });
  });

  it('keeps the text after a failed save', async () => {
    const { storage } = await typeNotes('Headwind');
    storage.writeError = new Error('disk full');

    await pressButton('Save');

    expect(screen.getByText(/^Couldn't save\./)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Headwind');
  });

  it('asks before closing with unsaved text', async () => {
    await typeNotes('Headwind');

    await pressButton('Close');

    expect(screen.getByText('Save your changes before closing?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Headwind');
  });

  it('discards unsaved text on request', async () => {
    await typeNotes('Headwind');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Notes')).toBeNull();
    expect(screen.getByRole('button', { name: 'Add notes' })).toBeOnTheScreen();
  });
});
