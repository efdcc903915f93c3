import { createSampleSession } from '../../../dev/simulator/sampleSession';
import { DEFAULT_PROFILE } from '../../../src/domain/profile/types';
import { buildSessionReport } from '../../../src/domain/report/sessionReport';
import type { TrackPoint } from '../../../src/domain/tracking/types';
import { summarizeSession } from '../../../src/domain/workout/results/sessionSummary';
import { createSessionFixture, createWorkoutFixture } from '../../fixtures/workouts';
import { extractReportText } from '../../support/reportText';

function buildReport(session = createSessionFixture(), points: TrackPoint[] = []) {
  return buildSessionReport(summarizeSession(session, points), DEFAULT_PROFILE);
}

it.each([
  'Time 4:35 Completed',
  'Distance 800 m Average 10.5 km/h',
  'Best effort 1:02.5 Effort 1',
  '2 250 m 1000 m pace · 95–115 spm 1:02.5 250 m 14.4',
  'estimates and may differ from official results',
])('contains "%s"', (expectedText) => {
  expect(extractReportText(buildReport().html)).toContain(expectedText);
});

it('draws the speed chart as inline SVG', () => {
  const { session, points } = createSampleSession({
    id: 'session-1',
    workout: createWorkoutFixture(),
    startedAt: Date.now(),
    speedMps: 4,
    seed: 1,
  });

  expect(buildReport(session, points).html).toContain('Speed by time · km/h</h2><figure><svg');
});

it('refers to its session', () => {
  expect(buildReport()).toMatchObject({ sessionId: 'session-1', raceIds: [] });
});

it('escapes the workout name', () => {
  const session = createSessionFixture({ name: '<b>Ins & outs' });

  expect(buildReport(session).html).toContain('&lt;b&gt;Ins &amp; outs</h1>');
});

it('explains a session that ended before its first effort', () => {
  const session = createSessionFixture({ status: 'abandoned', stepResults: [] });

  expect(buildReport(session).html).toContain('This workout ended before an effort was recorded.');
});
