import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { CourseIllustration } from './CourseIllustration';
import type { PageContent } from './pages';

export function OnboardingPage({
  page,
  children,
}: {
  page: PageContent;
  children: ReactNode;
}): ReactNode {
  const { isShort } = useCompactLayout();
  return (
    <>
      <HeroCard
        accent={page.accent}
        artwork={!isShort && <CourseIllustration accent={page.accent} />}
        style={!isShort && styles.tallHero}
      >
        <AppText variant="label" tone="onSolid">
          {page.overline}
        </AppText>
        <AppText role="heading" variant={isShort ? 'heading' : 'title'} tone="onSolid">
          {page.title}
        </AppText>
      </HeroCard>
      {children}
      {page.bullets.length > 0 && (
        <ListGroup>
          {page.bullets.map((bullet) => (
            <ListRow key={bullet.title} accent={page.accent} {...bullet} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ tallHero: { flexGrow: 1 } });
