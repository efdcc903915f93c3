import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GOOD_ACCURACY_M } from '../../domain/tracking/fixQuality';
import { useAction } from '../../hooks/useAction';
import { useGpsState } from '../../hooks/useGps';
import { useStores } from '../../hooks/useStores';
import { allowsRecording } from '../../services/location/LocationSource';
import type { GpsState } from '../../stores/gpsStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

function describeGps({ status, accuracyM }: GpsState): string {
  switch (status) {
    case 'good':
      return `GPS accurate to ${accuracyM} m`;
    case 'weak':
      return `GPS accurate to ${accuracyM} m. Start needs ${GOOD_ACCURACY_M} m.`;
    case 'noFix':
      return 'Waiting for GPS. Move under open sky.';
  }
}

/** Enabled only with a good fix. It rechecks the permission, because "Allow Once" expires. */
export function StartButton({ onStart }: { onStart: () => void }): ReactNode {
  const { gps } = useStores();
  const isReady = useGpsState((state) => state.status === 'good');
  const description = useGpsState(describeGps);
  const start = useAction(
    async () => {
      if (allowsRecording(await gps.refreshAccess())) onStart();
    },
    { errorMessage: "Couldn't start. Try again." },
  );
  return (
    <View style={styles.container}>
      <AppText variant="caption" tone={isReady ? 'secondary' : 'amber'} align="center">
        {description}
      </AppText>
      <Button label="Start" icon="play" isDisabled={!isReady} onPress={start.runAction} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 8 } });
