import type { ReactNode } from 'react';

import type { ReportSubject } from '../../domain/report/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, type ButtonProps } from '../ui/Button';

type ExportPdfButtonProps = Pick<ButtonProps, 'variant' | 'size'> & { subject: ReportSubject };

export function ExportPdfButton({ subject, ...buttonProps }: ExportPdfButtonProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Export PDF"
      icon="document-text-outline"
      onPress={() => navigation.navigate('ReportPreview', { subject })}
      {...buttonProps}
    />
  );
}
