import { writeFileSync } from 'node:fs';

import { roundToDecimals } from '../../src/utils/math';
import { fitSectionTimes, readRegattaRaces } from '../accuracy/regattaRaces';
import { runDataCommand } from '../accuracy/runDataCommand';

const OUTPUT_PATH = 'src/domain/race/forecast/regattaSectionTimes.json';
const REGATTA_DISTANCES_M = [500, 1000] as const;

function writeDefaultProfiles(dataDirectory: string): void {
  const entries = REGATTA_DISTANCES_M.map((distanceM) => {
    const sectionTimes = fitSectionTimes(readRegattaRaces(dataDirectory, distanceM));
    return [distanceM, sectionTimes.map((time) => roundToDecimals(time, 3))];
  });
  writeFileSync(OUTPUT_PATH, JSON.stringify(Object.fromEntries(entries)));
  console.log(`Wrote ${OUTPUT_PATH}`);
}

runDataCommand('npx tsx dev/scripts/fitDefaultProfiles.ts DATA_DIRECTORY', writeDefaultProfiles);
