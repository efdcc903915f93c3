import type { AppStores } from '../appStores';
import { discardRecorderWrites } from './recorderWrites';

/** Returns the app to its first launch. After a failure it can be called again. */
export async function eraseAllData(stores: AppStores): Promise<void> {
  const { storage, documents, onboardingFlag } = stores.services;
  discardRecorderWrites(stores);
  try {
    // Deleting the files first frees the space that the database needs on a full disk.
    await documents.deleteAllFiles();
    await storage.eraseUserData();
    await onboardingFlag.setOnboarded(false);
  } finally {
    void stores.queryClient.resetQueries();
    await stores.profile.loadProfile();
  }
}
