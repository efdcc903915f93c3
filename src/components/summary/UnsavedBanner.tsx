import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAction } from '../../hooks/useAction';
import type { StoredRecord, WriteQueue } from '../../stores/writeQueue';
import { Banner } from '../ui/Banner';

type UnsavedBannerProps = { recordingId: string; writes: WriteQueue<StoredRecord> };

/** Visible while the recording exists only in memory because its write keeps failing. */
export function UnsavedBanner({ recordingId, writes }: UnsavedBannerProps): ReactNode {
  const { isFailing } = useStore(writes);
  const retry = useAction(writes.flushWrites, {
    errorMessage: "Still couldn't save. Free some space on your phone.",
  });
  if (!isFailing || !writes.getPendingRecord(recordingId)) return null;
  return (
    <Banner
      icon="warning-outline"
      message="Not saved yet. Keep the app open and it will keep trying."
      action={{ label: 'Retry', onPress: retry.runAction }}
    />
  );
}
