import { replayTrack, type ReplayOptions } from '../../../../dev/tracks/replayTrack';
import type { Fix } from '../../../../src/domain/tracking/types';
import { createFix, createSteadyFixes } from '../../../fixtures/fixes';

function listSpokenLines(fixes: Fix[], options: Partial<ReplayOptions> = {}) {
  const { announcements } = replayTrack(fixes, { distanceM: 1000, ...options });
  return announcements.map(({ text }) => text).filter((text) => text !== 'Go');
}

describe('timing', () => {
  it('interpolates the finish between the last two fixes', () => {
    const fixes = [...createSteadyFixes(124), createFix(125, 501)];

    expect(replayTrack(fixes, { distanceM: 500 }).finishedMs).toBe(124_800);
  });

  it('counts the distance covered before the first fix', () => {
    expect(replayTrack(createSteadyFixes(130).slice(1), { distanceM: 500 }).finishedMs).toBe(
      125_000,
    );
  });

  it('excludes the distance covered during the countdown', () => {
    const result = replayTrack(createSteadyFixes(135), { distanceM: 500, startMode: 'countdown5' });

    expect(result).toMatchObject({ startOffsetMs: 5000, finishedMs: 125_000 });
  });

  it('interpolates a finish that lies in a gap', () => {
    const fixes = [...createSteadyFixes(110), createFix(140, 560)];

    expect(replayTrack(fixes, { distanceM: 500 }).finishedMs).toBe(125_000);
  });

  it.each([
    [500, 5],
    [1000, 10],
    [2000, 8],
    [5000, 10],
  ] as const)('divides %i m into %i splits', (distanceM, splitCount) => {
    expect(replayTrack(createSteadyFixes(1300), { distanceM }).splits).toHaveLength(splitCount);
  });
});

describe('announcements', () => {
  it.each([
    [260_000, '250 metres, ahead by 10 seconds'],
    [249_000, '250 metres, behind by 1 second'],
    [250_400, '250 metres, on target'],
    [null, '250 metres, projected 4 minutes 10 seconds'],
  ])('with targetMs %s speaks "%s"', (targetMs, expected) => {
    expect(listSpokenLines(createSteadyFixes(70), { targetMs })).toEqual([expected]);
  });

  it('speaks the distance when there is no projection', () => {
    const fixes = createSteadyFixes(15).map((_, second) => createFix(second, 3 * second));

    expect(listSpokenLines(fixes, { updateMode: 'time', updateEvery: 15 })).toEqual([
      '15 seconds, 45 metres',
    ]);
  });

  it('updates every 250 m when the interval is as long as the race', () => {
    expect(listSpokenLines(createSteadyFixes(130), { distanceM: 500, updateEvery: 500 })).toEqual([
      '250 metres, projected 2 minutes 5 seconds',
      'Finished in 2 minutes 5 seconds',
    ]);
  });

  it('speaks the finish delta to a tenth of a second', () => {
    expect(listSpokenLines(createSteadyFixes(250), { targetMs: 248_600 }).at(-1)).toBe(
      'Finished in 4 minutes 10 seconds, behind by 1.4 seconds',
    );
  });

  it('counts down from 30 seconds', () => {
    expect(listSpokenLines(createSteadyFixes(31), { startMode: 'countdown30' })).toEqual([
      'Starting in 30 seconds',
      '15 seconds',
      '10 seconds',
      '5 seconds',
      '3',
      '2',
      '1',
    ]);
  });
});
