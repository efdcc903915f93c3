import type { ReactNode } from 'react';

import { AboutSection } from '../../components/settings/AboutSection';
import { DataSection } from '../../components/settings/DataSection';
import { EraseSection } from '../../components/settings/EraseSection';
import { LocationSection } from '../../components/settings/LocationSection';
import { PaddlerSection } from '../../components/settings/PaddlerSection';
import { ThemeSection } from '../../components/settings/ThemeSection';
import { VoiceSection } from '../../components/settings/VoiceSection';
import { Screen } from '../../components/ui/Screen';
import { TitleHeader } from '../../components/ui/TitleHeader';

export function SettingsScreen(): ReactNode {
  return (
    <Screen hasTabBar header={<TitleHeader title="Settings" />}>
      <PaddlerSection />
      <VoiceSection />
      <ThemeSection />
      <LocationSection />
      <DataSection />
      <AboutSection />
      <EraseSection />
    </Screen>
  );
}
