import type { BoatClass } from '../race/types';
import type { IntensityZone } from './types';

/** Strokes per minute, counting every blade entry. */
type RateRange = readonly [min: number, max: number];

type Zone = {
  label: string;
  /** Typical speed as a fraction of the paddler's 1000 m race speed. */
  speedFraction: number;
  kayakRates: RateRange;
  canoeRates: RateRange;
};

export const ZONES: Record<IntensityZone, Zone> = {
  recovery: { label: 'Recovery', speedFraction: 0.58, kayakRates: [50, 60], canoeRates: [25, 32] },
  aerobic: { label: 'Aerobic', speedFraction: 0.72, kayakRates: [60, 75], canoeRates: [30, 38] },
  threshold: {
    label: 'Threshold',
    speedFraction: 0.83,
    kayakRates: [72, 85],
    canoeRates: [38, 45],
  },
  aerobicPower: {
    label: 'Aerobic power',
    speedFraction: 0.91,
    kayakRates: [85, 100],
    canoeRates: [45, 52],
  },
  pace1000: { label: '1000 m pace', speedFraction: 1, kayakRates: [95, 115], canoeRates: [52, 62] },
  pace500: {
    label: '500 m pace',
    speedFraction: 1.07,
    kayakRates: [110, 130],
    canoeRates: [60, 72],
  },
  sprint: { label: 'Sprint', speedFraction: 1.18, kayakRates: [130, 160], canoeRates: [70, 85] },
};

/** Crew boats run at a higher rate than singles in the same zone. */
const CREW_RATE_OFFSETS: Record<BoatClass, number> = { K1: 0, K2: 5, K4: 10, C1: 0, C2: 5, C4: 10 };

export function getRateRange(intensity: IntensityZone, boatClass: BoatClass): RateRange {
  const { kayakRates, canoeRates } = ZONES[intensity];
  const [minRate, maxRate] = boatClass.startsWith('K') ? kayakRates : canoeRates;
  const offset = CREW_RATE_OFFSETS[boatClass];
  return [minRate + offset, maxRate + offset];
}
