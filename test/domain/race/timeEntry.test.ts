import { parseOfficialTime, parseTargetTime } from '../../../src/domain/race/timeEntry';

describe('parseTargetTime', () => {
  it.each([
    ['4:20', 260_000],
    ['04:20.0', 260_000],
    [' 4:20,5 ', 260_500],
    ['420', 260_000],
    ['420.5', 260_500],
    ['2130', 1_290_000],
    ['4.20.5', 260_500],
    ['4.20', 260_000],
    ['31.20.5', 1_880_500],
    ['４：２０', 260_000],
    ['0:30.0', 30_000],
    ['59:59.9', 3_599_900],
    ['  ', null],
  ])('parses "%s" as %s ms', (text, timeMs) => {
    expect(parseTargetTime(text)).toEqual({ timeMs });
  });

  it.each(['4:75', '4:2', '4:20.55', '-4:20', '1:04:20', ':20', 'fast'])(
    'names the format for "%s"',
    (text) => {
      expect(parseTargetTime(text).error).toContain('mm:ss.t');
    },
  );

  it.each(['0:29.9', '60:00'])('names the range for "%s"', (text) => {
    expect(parseTargetTime(text).error).toBe('The target must be between 0:30.0 and 59:59.9.');
  });
});

describe('parseOfficialTime', () => {
  it.each([
    ['4:16.825', 256_825],
    ['1.45.32', 105_320],
    ['', null],
  ])('parses "%s" as %s ms', (text, timeMs) => {
    expect(parseOfficialTime(text)).toEqual({ timeMs });
  });

  it('rejects a fourth decimal', () => {
    expect(parseOfficialTime('4:16.8251').error).toContain('up to three decimals');
  });
});
