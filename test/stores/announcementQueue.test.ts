import type { Announcement } from '../../src/domain/recording/types';
import { getAppStores } from '../../src/stores/appStores';
import { createFakeServices } from '../fakes/createFakeServices';

function createQueue() {
  const services = createFakeServices();
  services.voice.utteranceDurationMs = 1000;
  const { announcements, profile } = getAppStores(services);

  async function enqueueText(text: string, overrides: Partial<Announcement> = {}) {
    void announcements.enqueueAnnouncement({ text, priority: 'queued', ...overrides });
    await jest.advanceTimersByTimeAsync(0);
  }

  return { ...services, profile, enqueueText };
}

it('waits for an utterance to end before speaking the next', async () => {
  const { voice, enqueueText } = createQueue();
  await enqueueText('first');
  await enqueueText('second');

  await jest.advanceTimersByTimeAsync(999);
  expect(voice.spokenLines).toEqual(['first']);

  await jest.advanceTimersByTimeAsync(1);
  expect(voice.spokenLines).toEqual(['first', 'second']);
});

it('replaces a queued update with a newer one', async () => {
  const { voice, enqueueText } = createQueue();
  await enqueueText('split');
  await enqueueText('old update', { priority: 'replaceable' });
  await enqueueText('new update', { priority: 'replaceable' });

  await jest.advanceTimersByTimeAsync(5000);

  expect(voice.spokenLines).toEqual(['split', 'new update']);
});

it('interrupts the utterance and clears the queue for an immediate announcement', async () => {
  const { voice, enqueueText } = createQueue();
  await enqueueText('speaking');
  await enqueueText('queued');

  await enqueueText('finish', { priority: 'immediate' });

  expect(voice).toMatchObject({ spokenLines: ['speaking', 'finish'], overlapCount: 0 });
});

it('holds the audio session from the first cue until the queue drains', async () => {
  const { voice, enqueueText } = createQueue();
  const setSessionActive = jest.spyOn(voice, 'setSessionActive');
  await enqueueText('first');
  await enqueueText('second');

  await jest.advanceTimersByTimeAsync(1999);
  expect(setSessionActive.mock.calls).toEqual([[true]]);
  await jest.advanceTimersByTimeAsync(1);
  expect(setSessionActive.mock.calls).toEqual([[true], [false]]);
});

it('speaks when the audio session cannot be activated', async () => {
  const { voice, enqueueText } = createQueue();
  jest.spyOn(voice, 'setSessionActive').mockRejectedValue(new Error('session is busy'));

  await enqueueText('update');

  expect(voice.spokenLines).toEqual(['update']);
});

it('speaks at the voiceRate of the profile', async () => {
  const { voice, profile, enqueueText } = createQueue();
  profile.updateProfile({ voiceRate: 1.25 });

  await enqueueText('update');

  expect(voice.lastRate).toBe(1.25);
});

it('plays the haptic cue when voice is disabled', async () => {
  const { device, profile, enqueueText } = createQueue();
  profile.updateProfile({ voiceEnabled: false });

  await enqueueText('3', { haptic: 'countdown' });

  expect(device.haptics).toEqual(['countdown']);
});
