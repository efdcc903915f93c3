import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Report, ReportSubject } from '../domain/report/types';
import { createReport } from '../stores/reports/createReport';
import { loadReportDocument } from '../stores/reports/reportDocument';
import { useStores } from './useStores';

/** Prints the report whenever the caller mounts, so that it has the current data and settings. */
export function useReport(subject: ReportSubject): UseQueryResult<Report> {
  const stores = useStores();
  return useQuery({
    queryKey: ['report', subject],
    queryFn: async () => createReport(stores.services, await loadReportDocument(stores, subject)),
  });
}
