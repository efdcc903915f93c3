import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCategory } from '../../domain/race/labels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProfile } from '../../hooks/useProfile';
import { formatRaceTime } from '../../utils/time';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

/** Opens Race setup, and shows the choices that it remembers. */
export function RaceHero(): ReactNode {
  const navigation = useAppNavigation();
  const { raceDistanceM, boatClass, targetMsByDistance } = useProfile();
  const targetMs = targetMsByDistance[raceDistanceM];
  const category = formatCategory({ distanceM: raceDistanceM, boatClass });
  return (
    <HeroCard
      aria-label="Race"
      onPress={() => navigation.navigate('RaceSetup')}
      style={styles.hero}
    >
      <AppText variant="label" tone="onSolid">
        {targetMs ? `${category} · Target ${formatRaceTime(targetMs)}` : category}
      </AppText>
      <Row align="flex-end" gap={4}>
        <View style={styles.text}>
          <AppText variant="title" tone="onSolid" style={styles.title}>
            Race
          </AppText>
          <AppText variant="caption" tone="onSolid">
            Hear your pace as you paddle
          </AppText>
        </View>
        <Icon name="play-circle" size={70} tone="onSolid" />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 150, justifyContent: 'space-between' },
  text: { flex: 1 },
  title: { fontSize: 36, lineHeight: 44 },
});
