import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';

/** A card of `ListRow`s. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.group}>{children}</Card>;
}

const styles = StyleSheet.create({ group: { paddingVertical: 6, gap: 0 } });
