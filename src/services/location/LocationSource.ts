import type { LocationReading } from '../../domain/tracking/types';

export type LocationAccess =
  'undetermined' | 'denied' | 'servicesOff' | 'approximate' | 'whileUsing' | 'always';

export function allowsRecording(access: LocationAccess | null): access is 'whileUsing' | 'always' {
  return access === 'whileUsing' || access === 'always';
}

export type ReadingListener = (readings: LocationReading[]) => void;

export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  /** Requests "While Using" access and returns the resulting access. */
  requestForegroundAccess(): Promise<LocationAccess>;
  /** Requests "Always" access and returns the resulting access. */
  requestBackgroundAccess(): Promise<LocationAccess>;
  /**
   * Receives the readings of the foreground watch and the background task, and returns the
   * function that unsubscribes. Batches may be late, unsorted or duplicated.
   */
  addListener(listener: ReadingListener): () => void;
  /** Starts or stops the foreground watch. Idempotent. */
  setWatchEnabled(isEnabled: boolean): Promise<void>;
  /** Starts or stops the task that continues while the screen is locked. Idempotent. */
  setBackgroundTaskEnabled(isEnabled: boolean): Promise<void>;
}
