import { FakeLocationSource } from '../../dev/services/FakeLocationSource';
import { systemClock } from '../../src/services/clock/systemClock';
import { FakeDevice } from './FakeDevice';
import { FakeDocuments } from './FakeDocuments';
import { FakeVoice } from './FakeVoice';
import { InMemoryStorage } from './InMemoryStorage';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** The clock follows Jest's fake timers. Passing an earlier `storage` simulates a relaunch. */
export function createFakeServices({ storage = new InMemoryStorage(), isOnboarded = true } = {}) {
  let storedFlag = isOnboarded;
  return {
    clock: systemClock,
    device: new FakeDevice(),
    documents: new FakeDocuments(),
    location: new FakeLocationSource(systemClock),
    onboardingFlag: {
      isOnboarded: async () => storedFlag,
      async setOnboarded(flag: boolean) {
        storedFlag = flag;
      },
    },
    storage,
    voice: new FakeVoice(),
  };
}
