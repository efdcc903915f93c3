import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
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
      <HeroCard accent={page.accent} style={!isShort && styles.tallHero}>
        {!isShort && <Icon name={page.icon} size={44} tone="onSolid" />}
        <AppText variant="label" tone="onSolid" style={styles.overline}>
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

const styles = StyleSheet.create({ tallHero: { minHeight: 196 }, overline: { marginTop: 'auto' } });
