import type { ReactNode } from 'react';

import { ReportViewer } from '../components/report/ReportViewer';
import { ShareReportButton } from '../components/report/ShareReportButton';
import { EmptyState } from '../components/ui/EmptyState';
import { LoadingState } from '../components/ui/LoadingState';
import { Screen } from '../components/ui/Screen';
import { Toolbar } from '../components/ui/Toolbar';
import { useReport } from '../hooks/useReport';
import type { RootScreenProps } from '../navigation/routes';

export function ReportPreviewScreen({ route }: RootScreenProps<'ReportPreview'>): ReactNode {
  const { data: report, status, refetch } = useReport(route.params.subject);
  const filePath = status === 'success' ? report.filePath : null;
  return (
    <Screen
      layout="fixed"
      header={<Toolbar title="Report" accessory={<ShareReportButton filePath={filePath} />} />}
    >
      {status === 'pending' && <LoadingState message="Creating your report…" />}
      {status === 'error' && (
        <EmptyState
          icon="alert-circle-outline"
          accent="red"
          title="Couldn't create the PDF"
          message="Check that your phone has some free space, then try again."
          action={{ label: 'Retry', icon: 'refresh', onPress: refetch }}
        />
      )}
      {filePath !== null && <ReportViewer filePath={filePath} />}
    </Screen>
  );
}
