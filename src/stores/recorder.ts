import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordingEvent, Transition } from '../domain/recording/types';
import type { Fix } from '../domain/tracking/types';
import type { Services } from '../services/Services';
import type { Repositories } from '../services/storage/Storage';
import { ignoreRejection } from '../utils/promise';
import type { AnnouncementQueue } from './announcementQueue';
import type { GpsStore } from './gpsStore';
import { showErrorToast } from './toasts';
import { createWriteQueue, type StoredRecord, type WriteQueue } from './writeQueue';

export type RecorderDependencies = {
  services: Services;
  gps: GpsStore;
  announcements: AnnouncementQueue;
  queryClient: QueryClient;
};

/** The rules of one kind of recording. */
type RecordingRules<State, Event, Entity> = {
  tickIntervalMs: number;
  advanceState(state: State, event: Event | RecordingEvent): Transition<State>;
  isActive(state: State): boolean;
  /** Returns what to store, or null if there is nothing yet. A new object triggers a write. */
  selectRecord(state: State): Entity | null;
  saveRecord(repositories: Repositories, record: Entity): Promise<void>;
};

/** `recording` is the active recording or the last one. `nowMs` is the time of the last tick. */
type RecorderState<State> = { recording: State | null; nowMs: number };

/** Connects a recording's rules to the GPS, the clock, the voice and the storage. */
export type Recorder<State, Event, Entity extends StoredRecord> = StoreApi<RecorderState<State>> & {
  writes: WriteQueue<Entity>;
  isRecording(): boolean;
  /** Does nothing while a recording is active. */
  beginRecording(createState: (nowMs: number, epochMs: number) => State): void;
  /** Applies the event that `createEvent` returns for the current time. */
  dispatchEvent(createEvent: (nowMs: number) => Event | RecordingEvent): void;
  stopRecording(): void;
};

export function createRecorder<State, Event, Entity extends StoredRecord>(
  { services, gps, announcements, queryClient }: RecorderDependencies,
  rules: RecordingRules<State, Event, Entity>,
): Recorder<State, Event, Entity> {
  const store = createStore<RecorderState<State>>(() => ({ recording: null, nowMs: 0 }));
  const writes = createWriteQueue(services, {
    saveRecord: rules.saveRecord,
    onFirstFailure: () =>
      showErrorToast("Couldn't save just now. Keep the app open and it will try again."),
  });
  let cancelTick: (() => void) | undefined;
  let releaseGps: (() => void) | undefined;

  function isRecording(): boolean {
    const { recording } = store.getState();
    return recording !== null && rules.isActive(recording);
  }

  function releaseResources(): void {
    cancelTick?.();
    const lastWrite = ignoreRejection(writes.flushWrites());
    void lastWrite.then(() => queryClient.invalidateQueries());
    // The background task keeps a locked phone running until it has finished writing and speaking.
    void Promise.all([lastWrite, announcements.waitUntilIdle()]).then(releaseGps);
  }

  function applyEvent(event: Event | RecordingEvent): void {
    const { recording } = store.getState();
    if (!recording || !rules.isActive(recording)) return;

    const transition = rules.advanceState(recording, event);
    const record = rules.selectRecord(transition.state);
    if (record && (record !== rules.selectRecord(recording) || transition.points.length > 0)) {
      writes.enqueueWrite(record, transition.points);
    }
    transition.announcements.forEach(announcements.enqueueAnnouncement);
    store.setState({ recording: transition.state, nowMs: gps.getNowMs() });
    if (!rules.isActive(transition.state)) releaseResources();
  }

  /** Every delivery is also a tick, because Android suspends timers while the screen is locked. */
  function applyFixes(fixes: Fix[]): void {
    fixes.forEach((fix) => applyEvent({ type: 'fix', fix }));
    applyEvent({ type: 'tick', nowMs: gps.getNowMs() });
    announcements.checkTimeout();
  }

  /** Ticks at multiples of the interval after `originMs`, so that timer delays do not add up. */
  function scheduleTick(originMs: number): void {
    const delayMs = rules.tickIntervalMs - ((gps.getNowMs() - originMs) % rules.tickIntervalMs);
    cancelTick = services.clock.scheduleTimeout(() => {
      scheduleTick(originMs);
      applyEvent({ type: 'tick', nowMs: gps.getNowMs() });
    }, delayMs);
  }

  writes.subscribe(({ isFailing }, previous) => {
    if (previous.isFailing && !isFailing) void queryClient.invalidateQueries();
  });

  return {
    ...store,
    writes,
    isRecording,

    beginRecording(createState) {
      if (isRecording()) return;
      const nowMs = gps.getNowMs();
      store.setState({ recording: createState(nowMs, services.clock.getEpochMs()), nowMs });
      // Each recording needs a distinct listener, because the previous `releaseGps` can run later.
      releaseGps = gps.acquireForRecording((fixes) => applyFixes(fixes));
      scheduleTick(nowMs);
      applyFixes(gps.getRecentFixes());
    },

    dispatchEvent: (createEvent) => applyEvent(createEvent(gps.getNowMs())),

    stopRecording: () => applyEvent({ type: 'stop', nowMs: gps.getNowMs() }),
  };
}
