import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { groups } from 'd3-array';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PageKey } from '../../services/storage/Storage';
import { SPACING } from '../../theme/layout';
import { Banner } from '../ui/Banner';
import { LoadingState } from '../ui/LoadingState';
import { QueryContent } from '../ui/QueryContent';
import { LIST_CONTENT_STYLE, ScrollContent } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';

type HistoryListProps<Item> = {
  query: UseInfiniteQueryResult<Item[]>;
  /** Completes "Couldn't load …". */
  subject: string;
  emptyState: ReactNode;
  renderCard: (item: Item) => ReactNode;
};

/** Inserts the name of each month before its first item. */
function insertMonthHeadings<Item extends PageKey>(items: Item[]): (string | Item)[] {
  return groups(items, (item) => format(item.startedAt, 'MMMM yyyy')).flatMap(
    ([month, monthItems]) => [month, ...monthItems],
  );
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  if (query.isFetchingNextPage) return <LoadingState />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      message="Couldn't load older results."
      action={{ label: 'Retry', onPress: query.fetchNextPage }}
    />
  );
}

/** A list under month headings that loads its next page near the end. */
export function HistoryList<Item extends PageKey>({
  query,
  subject,
  emptyState,
  renderCard,
}: HistoryListProps<Item>): ReactNode {
  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  if (!query.data?.length) {
    return (
      <ScrollContent>
        <QueryContent query={query} subject={subject}>
          {() => emptyState}
        </QueryContent>
      </ScrollContent>
    );
  }
  return (
    <FlashList
      testID="history-list"
      data={insertMonthHeadings(query.data)}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => (typeof row === 'string' ? 'heading' : 'card')}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {typeof row === 'string' ? <SectionLabel>{row}</SectionLabel> : renderCard(row)}
        </View>
      )}
      // The default would keep a new first item above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.cardGap },
});
