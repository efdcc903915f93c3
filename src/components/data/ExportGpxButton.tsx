import type { ReactNode } from 'react';

import type { Recording } from '../../domain/export/gpx';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { exportGpx } from '../../stores/data/exportGpx';
import { Button, type ButtonProps } from '../ui/Button';

type ExportGpxButtonProps = { recording: Recording } & Pick<ButtonProps, 'style'>;

export function ExportGpxButton({ recording, style }: ExportGpxButtonProps): ReactNode {
  const stores = useStores();
  const gpxExport = useAction(() => exportGpx(stores, recording), {
    errorMessage: "Couldn't export the GPX file. Check your phone's free space and try again.",
  });
  return (
    <Button
      label="Export GPX"
      icon="map-outline"
      variant="secondary"
      size="small"
      isBusy={gpxExport.isPending}
      onPress={gpxExport.runAction}
      style={style}
    />
  );
}
