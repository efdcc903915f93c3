import type { Announcement } from '../domain/recording/types';
import type { Services } from '../services/Services';
import { ignoreRejection } from '../utils/promise';
import type { ProfileStore } from './profileStore';

const BASE_TIMEOUT_MS = 3000;
const TIMEOUT_PER_CHARACTER_MS = 120;

/** `skipped`: voice is off, or a later announcement replaced this one. */
export type SpeechOutcome = 'spoken' | 'failed' | 'skipped';

type Entry = { announcement: Announcement; resolve: (outcome: SpeechOutcome) => void };
type Utterance = Entry & { deadlineMs: number; cancelTimeout: () => void };

/** Speaks one announcement at a time, and holds the audio session until the queue is empty. */
export type AnnouncementQueue = {
  /** Plays the haptic cue, and speaks the text if voice is enabled. Never rejects. */
  enqueueAnnouncement(announcement: Announcement): Promise<SpeechOutcome>;
  /** Speaks `text` at once, even if voice is disabled. Never rejects. */
  speakSample(text: string): Promise<SpeechOutcome>;
  /** Ends an overdue utterance. Recordings call it because timers may be suspended. */
  checkTimeout(): void;
  waitUntilIdle(): Promise<void>;
};

export function createAnnouncementQueue(
  { voice, clock, device }: Services,
  profile: ProfileStore,
): AnnouncementQueue {
  let pendingEntries: Entry[] = [];
  let currentUtterance: Utterance | null = null;
  const idleCallbacks: (() => void)[] = [];

  function removeEntries(isRemoved: (entry: Entry) => boolean): void {
    pendingEntries.filter(isRemoved).forEach((entry) => entry.resolve('skipped'));
    pendingEntries = pendingEntries.filter((entry) => !isRemoved(entry));
  }

  async function speakUtterance(
    utterance: Utterance,
    rate: number,
    preparation?: Promise<void>,
  ): Promise<void> {
    // If the preparation fails, the platform still speaks on its default route.
    await ignoreRejection(preparation);
    if (currentUtterance === utterance) await voice.speakText(utterance.announcement.text, rate);
  }

  async function releaseSession(preparation?: Promise<void>): Promise<void> {
    await ignoreRejection(preparation);
    // iOS rejects deactivation during an interruption, which has already released the session.
    if (!currentUtterance) await ignoreRejection(voice.setSessionActive(false));
  }

  /** `preparation` is the session activation or the stop that must settle first. */
  function startNextUtterance(preparation?: Promise<void>): void {
    const entry = pendingEntries.shift();
    if (!entry) {
      currentUtterance = null;
      void releaseSession(preparation);
      idleCallbacks.splice(0).forEach((callback) => callback());
      return;
    }
    const { voiceRate } = profile.getState();
    const timeoutMs =
      BASE_TIMEOUT_MS + (entry.announcement.text.length * TIMEOUT_PER_CHARACTER_MS) / voiceRate;
    const utterance: Utterance = {
      ...entry,
      deadlineMs: clock.getMonotonicMs() + timeoutMs,
      cancelTimeout: clock.scheduleTimeout(() => endUtterance(utterance, 'failed'), timeoutMs),
    };
    currentUtterance = utterance;
    speakUtterance(utterance, voiceRate, preparation).then(
      () => endUtterance(utterance, 'spoken'),
      () => endUtterance(utterance, 'failed'),
    );
  }

  function endUtterance(utterance: Utterance, outcome: SpeechOutcome): void {
    if (currentUtterance !== utterance) return;
    utterance.cancelTimeout();
    utterance.resolve(outcome);
    startNextUtterance(outcome === 'spoken' ? undefined : voice.stopSpeech());
  }

  function addEntry(announcement: Announcement): Promise<SpeechOutcome> {
    const { priority } = announcement;
    return new Promise((resolve) => {
      if (priority === 'immediate') removeEntries(() => true);
      if (priority === 'replaceable')
        removeEntries((entry) => entry.announcement.priority === priority);
      pendingEntries.push({ announcement, resolve });

      if (!currentUtterance) startNextUtterance(voice.setSessionActive(true));
      else if (priority === 'immediate') endUtterance(currentUtterance, 'skipped');
    });
  }

  return {
    async enqueueAnnouncement(announcement) {
      if (announcement.haptic) device.playHaptic(announcement.haptic);
      return profile.getState().voiceEnabled ? addEntry(announcement) : 'skipped';
    },

    speakSample: (text) => addEntry({ text, priority: 'immediate' }),

    checkTimeout() {
      if (currentUtterance && clock.getMonotonicMs() >= currentUtterance.deadlineMs) {
        endUtterance(currentUtterance, 'failed');
      }
    },

    async waitUntilIdle() {
      if (currentUtterance) await new Promise<void>((resolve) => idleCallbacks.push(resolve));
    },
  };
}
