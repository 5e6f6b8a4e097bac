import { exportCsv, shareCsv } from '../../services/csv/exportCsv';
import { importCsv } from '../../services/csv/importCsv';
import { previewImport } from '../../services/csv/planImport';
import { readCsv } from '../../services/csv/readCsv';
import type { Service } from '../../types/dependencies';
import { callService, serviceApi } from './serviceApi';

/** Immer deep-freezes a result, which blocks the screen for a large file, unless it is frozen already. */
function freezeResult<Input, Result>(
  service: Service<Input, Result>,
): Service<Input, Result> {
  return async (dependencies, input) =>
    Object.freeze(await service(dependencies, input));
}

export const {
  useExportCsvMutation,
  useShareCsvMutation,
  useReadCsvMutation,
  usePreviewImportMutation,
  useImportCsvMutation,
} = serviceApi.injectEndpoints({
  endpoints: build => ({
    exportCsv: build.mutation({ queryFn: callService(exportCsv) }),
    shareCsv: build.mutation({ queryFn: callService(shareCsv) }),
    readCsv: build.mutation({ queryFn: callService(freezeResult(readCsv)) }),
    previewImport: build.mutation({
      queryFn: callService(freezeResult(previewImport)),
    }),
    importCsv: build.mutation({
      queryFn: callService(importCsv),
      invalidatesTags: ['Records', 'Reminders'],
    }),
  }),
});
