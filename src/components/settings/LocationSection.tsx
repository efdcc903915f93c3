import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccessProblem } from '../../hooks/useAccessProblem';
import { useGpsState } from '../../hooks/useGps';
import { useStores } from '../../hooks/useStores';
import type { LocationAccess } from '../../services/location/LocationSource';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

function describeGrantedAccess(access: LocationAccess): ListRowProps {
  return access === 'always'
    ? {
        icon: 'location-outline',
        accent: 'green',
        title: 'Always allowed',
        description: 'Tracks with the screen locked',
      }
    : {
        icon: 'location-outline',
        accent: 'amber',
        title: 'Allowed while using the app',
        description: "Choose “Always” in your phone's settings to track with the screen locked.",
      };
}

/** Shows the permission without turning the GPS on. */
export function LocationSection(): ReactNode {
  const { gps, services } = useStores();
  const access = useGpsState((state) => state.access);
  const problem = useAccessProblem();
  useFocusEffect(useCallback(() => void gps.refreshAccess(), [gps]));

  if (access === null) return null;
  return (
    <>
      <SectionLabel>Location</SectionLabel>
      <ListGroup>
        {problem ? (
          <>
            <ListRow
              icon="warning-outline"
              accent="amber"
              title={problem.title}
              description={problem.message}
            />
            <Button {...problem.action} variant="secondary" size="small" style={styles.action} />
          </>
        ) : (
          <ListRow
            {...describeGrantedAccess(access)}
            onPress={services.device.openSystemSettings}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ action: { marginTop: 4, marginBottom: 10 } });
