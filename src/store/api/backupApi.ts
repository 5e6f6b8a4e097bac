import { createBackup, shareBackup } from '../../services/backup/createBackup';
import {
  mergeBackup,
  replaceWithBackup,
} from '../../services/backup/restoreBackup';
import { stageBackup } from '../../services/backup/stageBackup';
import { readRecordCounts } from '../../services/reads';
import { callService, serviceApi } from './serviceApi';

export const {
  useGetRecordCountsQuery,
  useCreateBackupMutation,
  useShareBackupMutation,
  useStageBackupMutation,
  useMergeBackupMutation,
  useReplaceWithBackupMutation,
} = serviceApi.injectEndpoints({
  endpoints: build => ({
    getRecordCounts: build.query({
      queryFn: callService(readRecordCounts),
      providesTags: ['Records'],
    }),
    createBackup: build.mutation({ queryFn: callService(createBackup) }),
    shareBackup: build.mutation({
      queryFn: callService(shareBackup),
      invalidatesTags: ['Settings'],
    }),
    stageBackup: build.mutation({ queryFn: callService(stageBackup) }),
    mergeBackup: build.mutation({
      queryFn: callService(mergeBackup),
      invalidatesTags: ['Records', 'Reminders'],
    }),
    replaceWithBackup: build.mutation({
      queryFn: callService(replaceWithBackup),
      invalidatesTags: ['Records', 'Settings', 'Reminders'],
    }),
  }),
});
