import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { Row } from '../ui/Row';
import { PAGE_NAMES, PAGES, type PageName } from './pages';

export function PageDots({ pageName }: { pageName: PageName }): ReactNode {
  const { colors } = useTheme();
  const activeStyle = { width: 24, backgroundColor: colors.accents[PAGES[pageName].accent].fill };
  return (
    <Row
      accessible
      aria-label={`Step ${PAGE_NAMES.indexOf(pageName) + 1} of ${PAGE_NAMES.length}`}
      gap={6}
      justify="center"
    >
      {PAGE_NAMES.map((name) => (
        <View
          key={name}
          style={[styles.dot, name === pageName ? activeStyle : { backgroundColor: colors.track }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
