import { formatCount } from './text';

/** "250 m" */
export function formatMetres(distanceM: number): string {
  return `${Math.round(distanceM)} m`;
}

/** "850 m" below one kilometre, otherwise "32.4 km". */
export function formatDistance(distanceM: number): string {
  return Math.round(distanceM) < 1000
    ? formatMetres(distanceM)
    : `${(Math.round(distanceM / 100) / 10).toFixed(1)} km`;
}

/** "250 metres" */
export function formatSpokenDistance(distanceM: number): string {
  return formatCount(Math.round(distanceM), 'metre');
}
