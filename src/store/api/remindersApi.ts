import { enableReminders } from '../../services/reminders/notificationPermission';
import {
  getReminderStatus,
  syncReminders,
} from '../../services/reminders/syncReminders';
import { callService, serviceApi } from './serviceApi';

export const {
  useGetReminderStatusQuery,
  useSyncRemindersMutation,
  useEnableRemindersMutation,
} = serviceApi.injectEndpoints({
  endpoints: build => ({
    getReminderStatus: build.query({
      queryFn: callService(getReminderStatus),
      providesTags: ['Records', 'Reminders'],
    }),
    syncReminders: build.mutation({
      queryFn: callService(syncReminders),
      invalidatesTags: ['Reminders'],
    }),
    enableReminders: build.mutation({
      queryFn: callService(enableReminders),
      invalidatesTags: ['Reminders'],
    }),
  }),
});
