import type { ReactNode } from 'react';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { EmptyState } from './ui/EmptyState';

/** Replaces the content of a screen whose record no longer exists. */
export function NotFoundState({ title }: { title: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="search-outline"
      title={title}
      message="It is no longer on this phone."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
