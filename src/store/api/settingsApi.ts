import { updatePreferences } from '../../services/preferences';
import { readSettings } from '../../services/reads';
import { callService, serviceApi } from './serviceApi';

export const {
  useGetSettingsQuery,
  useLazyGetSettingsQuery,
  useUpdatePreferencesMutation,
} = serviceApi.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query({
      queryFn: callService(readSettings),
      providesTags: ['Settings'],
    }),
    updatePreferences: build.mutation({
      queryFn: callService(updatePreferences),
      invalidatesTags: ['Settings', 'Reminders'],
    }),
  }),
});
