import { strToU8 } from 'fflate';
import { useState } from 'react';

import { createAttemptRow, createContentIndex } from '@/data/reports/attemptRows';
import { renderReportHtml } from '@/data/reports/reportHtml';
import { formatExportError, PROGRESS_STRINGS } from '@/data/strings/progressStrings';
import { CSV_HEADERS, formatCsvFileName, formatPdfFileName } from '@/data/strings/reportStrings';
import type { ChildReport } from '@/domain/reports/childReport';
import { BYTE_ORDER_MARK, formatCsvRows } from '@/domain/reports/csv';
import type { ChildProfile } from '@/domain/schemas/profile';
import { getAllContents } from '@/stores/stationsStore';

import { useAsyncAction } from './useAsyncAction';
import { useServices, useStores } from './useStores';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' } as const;

export type ExportRequest =
  | { format: 'pdf'; report: ChildReport }
  /** `subject` is the name of the child or the group in the file name. */
  | { format: 'csv'; profiles: ChildProfile[]; subject: string };

interface ReportExport {
  /** The format of the file being prepared, or null. */
  runningFormat: ExportRequest['format'] | null;
  errorMessage: string | null;
  /** Writes the file and opens the share sheet. Never rejects. */
  exportFile(request: ExportRequest): Promise<void>;
}

export function useReportExport(): ReportExport {
  const { documents, repository, getNow } = useServices();
  const { records, stations } = useStores();
  const { isRunning, errorMessage, runAction } = useAsyncAction(formatExportError);
  const [lastFormat, setLastFormat] = useState<ExportRequest['format'] | null>(null);
  const [isUnavailable, setUnavailable] = useState(false);

  function writePdf(report: ChildReport): Promise<string> {
    const fileName = formatPdfFileName(report.profile.name, getNow());
    return documents.createPdf(renderReportHtml(report), fileName);
  }

  /** Holds the history of one child in memory at a time. */
  async function writeCsv(profiles: ChildProfile[], subject: string): Promise<string> {
    await records.getState().flushChanges();
    const index = createContentIndex(getAllContents(stations.getState().customStations));
    const file = documents.createFile(formatCsvFileName(subject, getNow()));
    file.write(strToU8(BYTE_ORDER_MARK + formatCsvRows([CSV_HEADERS])));
    for (const profile of profiles) {
      const attempts = await repository.getAttempts(profile.id);
      const rows = attempts.map((attempt) => createAttemptRow(profile, attempt, index));
      file.write(strToU8(formatCsvRows(rows)));
    }
    return file.close();
  }

  return {
    runningFormat: isRunning ? lastFormat : null,
    errorMessage: isUnavailable ? PROGRESS_STRINGS.exportUnavailable : errorMessage,
    exportFile: (request) =>
      runAction(async () => {
        setLastFormat(request.format);
        setUnavailable(false);
        const uri = await (request.format === 'pdf'
          ? writePdf(request.report)
          : writeCsv(request.profiles, request.subject));
        const outcome = await documents.shareFile(uri, MIME_TYPES[request.format]);
        setUnavailable(outcome !== 'opened');
      }),
  };
}
