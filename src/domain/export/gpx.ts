import { groups } from 'd3-array';
import { format } from 'date-fns/format';
import XmlBuilder from 'fast-xml-builder';

import type { Race } from '../race/types';
import type { TrackPoint } from '../tracking/types';
import type { WorkoutSession } from '../workout/types';

export type Recording = Race | WorkoutSession;

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const COORDINATE_DECIMAL_COUNT = 7;
// XML 1.0 cannot represent these characters, even as entities.
const FORBIDDEN_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function removeForbiddenCharacters(text: string): string {
  return text.replace(FORBIDDEN_XML_CHARACTERS, '');
}

function formatUtcTime(epochMs: number): string {
  return new Date(epochMs).toISOString().replace('.000Z', 'Z');
}

function isRace(recording: Recording): recording is Race {
  return 'distanceM' in recording;
}

function describeRecording(recording: Recording): { name: string; desc?: string } {
  if (!isRace(recording)) return { name: removeForbiddenCharacters(recording.name) };
  return {
    name: `${recording.distanceM} m ${recording.boatClass} race`,
    desc: removeForbiddenCharacters(recording.notes) || undefined,
  };
}

function createPointElement(point: TrackPoint, startedAt: number): object {
  return {
    // `toFixed` avoids exponent notation, which xsd:decimal forbids.
    '@_lat': point.lat.toFixed(COORDINATE_DECIMAL_COUNT),
    '@_lon': point.lon.toFixed(COORDINATE_DECIMAL_COUNT),
    time: formatUtcTime(startedAt + point.t + point.pausedMs),
  };
}

/** Returns a GPX 1.1 document with one track. Each pause starts a new segment. */
export function buildGpx(recording: Recording, points: readonly TrackPoint[]): string {
  return new XmlBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Splitwater',
      '@_xmlns': GPX_NAMESPACE,
      metadata: { time: formatUtcTime(recording.startedAt) },
      trk: {
        ...describeRecording(recording),
        type: recording.boatClass.startsWith('K') ? 'kayaking' : 'canoeing',
        trkseg: groups(points, (point) => point.pausedMs).map(([, segmentPoints]) => ({
          trkpt: segmentPoints.map((point) => createPointElement(point, recording.startedAt)),
        })),
      },
    },
  });
}

/** "Splitwater-2027-01-07-0730-K1-1000m.gpx", in local time. Contains no user text. */
export function buildGpxFileName(recording: Recording): string {
  const startTime = format(recording.startedAt, 'yyyy-MM-dd-HHmm');
  const subject = isRace(recording) ? `${recording.distanceM}m` : 'workout';
  return `Splitwater-${startTime}-${recording.boatClass}-${subject}.gpx`;
}
