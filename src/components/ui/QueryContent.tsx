import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

type QueryContentProps<Data> = {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  /** Completes "Couldn't load …", for example "your races". */
  subject: string;
  children: (data: Data) => ReactNode;
};

/** Renders the loading state, the error state or the data of a storage query. */
export function QueryContent<Data>({
  query,
  subject,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      accent="red"
      title={`Couldn't load ${subject}`}
      message="Nothing has been deleted. Try again in a moment."
      action={{ label: 'Retry', icon: 'refresh', onPress: query.refetch }}
    />
  );
}
