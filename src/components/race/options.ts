import { BOAT_CLASS_NAMES } from '../../domain/race/labels';
import {
  BOAT_CLASSES,
  RACE_DISTANCES_M,
  type BoatClass,
  type PaceSource,
  type StartMode,
} from '../../domain/race/types';
import { formatMetres } from '../../utils/distance';
import { createOptions, type Option } from '../ui/selection';

export const DISTANCE_OPTIONS = createOptions(RACE_DISTANCES_M, formatMetres);

export const BOAT_CLASS_OPTIONS: Option<BoatClass>[] = BOAT_CLASSES.map((boatClass) => ({
  value: boatClass,
  label: boatClass,
  description: BOAT_CLASS_NAMES[boatClass],
}));

export const START_MODE_OPTIONS: Option<StartMode>[] = [
  { value: 'countdown5', label: '5 s countdown' },
  { value: 'countdown15', label: '15 s countdown' },
  { value: 'countdown30', label: '30 s countdown' },
  { value: 'countdown60', label: '60 s countdown' },
  { value: 'tap', label: 'When I tap', description: 'The clock starts when you tap the screen.' },
  {
    value: 'movement',
    label: 'When I start paddling',
    description: 'Hands-free. Hold the boat still, and the clock starts with your first stroke.',
  },
];

export const PACE_SOURCE_OPTIONS: Option<PaceSource>[] = [
  {
    value: 'projection',
    label: 'Current speed',
    description: 'Assumes that you hold your speed of the last five seconds to the line.',
  },
  {
    value: 'forecast',
    label: 'Race forecast',
    description: 'Allows for a fast start and a fade, and learns from your own races.',
  },
];
