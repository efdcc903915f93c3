import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import type { RaceRecord } from '../../src/domain/race/types';
import { createRaceFixture } from '../fixtures/races';
import { openRaceSetup, startRace } from '../support/raceActions';
import { advanceTime, pressButton, selectOption } from '../support/renderApp';

const PROFILE_WITH_TARGET = { raceDistanceM: 1000, targetMsByDistance: { 1000: 260_000 } } as const;

function createEvenRaces(overrides: Partial<RaceRecord> = {}) {
  return range(5).map((index) => createRaceFixture({ id: `even-${index}`, ...overrides }));
}

describe('paced by current speed', () => {
  it('shows the forecast, and takes the delta from the projection', async () => {
    await startRace({ target: '4:20.0' });

    await advanceTime(50_000);

    expect(screen.getByLabelText('Race forecast: 4:30.8')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ahead: −10.0')).toBeOnTheScreen();
  });

  it('forecasts an even pace after five even races', async () => {
    await startRace({ races: createEvenRaces() });

    await advanceTime(50_000);

    expect(screen.getByLabelText('Race forecast: 4:10.0')).toBeOnTheScreen();
    expect(screen.getByText('From your past races')).toBeOnTheScreen();
  });

  it.each([
    ['fails', () => Promise.reject(new Error('disk I/O error'))],
    ['never completes', () => new Promise<never>(() => {})],
  ])('races with the default profile when the history read %s', async (_, listRaceRecords) => {
    const { storage, location } = await openRaceSetup();
    jest.spyOn(storage.races, 'listRaceRecords').mockImplementation(listRaceRecords);
    location.setSpeed(4);

    await pressButton('Start');
    await advanceTime(20_000);

    expect(screen.getByText('With a typical fade')).toBeOnTheScreen();
  });
});

describe('paced by the race forecast', () => {
  const profile = { paceSource: 'forecast' } as const;

  it('is stored when chosen in Race setup', async () => {
    const { storage } = await openRaceSetup();

    await pressButton('Pace me by, Current speed');
    await selectOption('Race forecast');

    expect(await storage.profile.getProfile()).toMatchObject({ paceSource: 'forecast' });
  });

  it('shows the projection, and takes the delta from the forecast', async () => {
    await startRace({ profile, target: '4:20.0' });

    await advanceTime(50_000);

    expect(screen.getByLabelText('Projected finish: 4:10.0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Behind: +10.8')).toBeOnTheScreen();
  });

  it.each([
    ['4:20.0', '250 metres, behind by 7 seconds'],
    ['', '250 metres, forecast 4 minutes 27 seconds'],
  ])('with target "%s" says "%s"', async (target, expectedLine) => {
    const { voice } = await startRace({ profile, target });

    await advanceTime(63_000);

    expect(voice.spokenLines).toEqual([expectedLine]);
  });
});

describe('race plan', () => {
  async function openRacePlan(races: RaceRecord[] = []) {
    await openRaceSetup({ profile: PROFILE_WITH_TARGET, races });
    await pressButton('Race plan, Splits for 4:20.0');
  }

  it('lists the splits of a typical race', async () => {
    await openRacePlan();

    expect(screen.getAllByLabelText(/^Split at/)).toHaveLength(10);
    expect(screen.getByLabelText('Split at 200 m: 23.7, total 0:48.0')).toBeOnTheScreen();
  });

  it('lists even splits after five even races', async () => {
    await openRacePlan(createEvenRaces());

    expect(screen.getByLabelText('Split at 200 m: 26.0, total 0:52.0')).toBeOnTheScreen();
    expect(screen.getByText(/your last 5 races/)).toBeOnTheScreen();
  });

  it.each([{ boatClass: 'C1' }, { distanceM: 500 }] as const)(
    'ignores races with %j',
    async (overrides) => {
      await openRacePlan(createEvenRaces(overrides));

      expect(screen.getByText(/^A typical race/)).toBeOnTheScreen();
    },
  );

  it('asks for a target when there is none', async () => {
    await openRaceSetup();

    await pressButton('Race plan, Needs a target');

    expect(screen.getByText('Set a target time first')).toBeOnTheScreen();
  });

  it('loads on retry after a failed history read', async () => {
    const { storage } = await openRaceSetup({ profile: PROFILE_WITH_TARGET });
    jest.spyOn(storage.races, 'listRaceRecords').mockRejectedValueOnce(new Error('disk I/O error'));
    await pressButton(/^Race plan/);

    await pressButton('Retry');

    expect(screen.getAllByLabelText(/^Split at/)).toHaveLength(10);
  });

  it('is stored with the race at the start', async () => {
    const { storage } = await startRace({ target: '4:20.0', races: createEvenRaces() });

    const [race] = await storage.races.listRaceRecords({ status: 'running' });

    expect(race?.plannedSplits.map((split) => split.splitMs)).toEqual(Array(10).fill(26_000));
  });
});
