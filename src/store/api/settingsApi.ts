import { updatePreferences } from '../../services/preferences';
import { readSettings } from '../../services/reads';
import { callService, serviceApi } from './serviceApi';

export const {
  useGetSettingsQuery,
  useLoadSettingsMutation,
  useUpdatePreferencesMutation,
} = serviceApi.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query({
      queryFn: callService(readSettings),
      providesTags: ['Settings'],
    }),
    // A one-off read is a mutation, because a lazy query stays subscribed.
    loadSettings: build.mutation({ queryFn: callService(readSettings) }),
    updatePreferences: build.mutation({
      queryFn: callService(updatePreferences),
      invalidatesTags: ['Settings', 'Reminders'],
    }),
  }),
});
