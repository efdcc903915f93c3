import type { ReactNode } from 'react';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useStores';
import { checkSharingAvailable } from '../../stores/data/exportFile';
import { Button } from '../ui/Button';

/** Disabled while `filePath` is null. */
export function ShareReportButton({ filePath }: { filePath: string | null }): ReactNode {
  const { documents } = useServices();

  async function sharePdf(pdfPath: string): Promise<void> {
    if (await checkSharingAvailable(documents)) {
      await documents.shareFile(pdfPath, 'application/pdf');
    }
  }

  const share = useAction(sharePdf, { errorMessage: "Couldn't share the report. Try again." });
  return (
    <Button
      label="Share"
      icon="share-outline"
      size="small"
      isDisabled={filePath === null}
      isBusy={share.isPending}
      onPress={() => filePath !== null && share.runAction(filePath)}
    />
  );
}
