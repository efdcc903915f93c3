import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../hooks/useStores';
import { RADII, SPACING } from '../../theme/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

/** The pages of a printed report, above its file name. */
export function ReportViewer({ filePath }: { filePath: string }): ReactNode {
  const { PdfView } = useServices().documents;
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      {hasFailed ? (
        <EmptyState
          icon="eye-off-outline"
          accent="amber"
          title="Couldn't show the preview"
          message="The PDF was created, and you can still share it."
          action={{ label: 'Retry', icon: 'refresh', onPress: () => setHasFailed(false) }}
        />
      ) : (
        <Card style={styles.frame}>
          <PdfView filePath={filePath} onError={() => setHasFailed(true)} />
        </Card>
      )}
      <AppText variant="caption" tone="secondary" align="center" style={styles.fileName}>
        {filePath.split('/').at(-1)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, padding: 0, borderRadius: RADII.control, overflow: 'hidden' },
  fileName: { marginBottom: SPACING.cardGap },
});
