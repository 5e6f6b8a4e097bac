import {
  completeWelcome,
  isFirstRun,
  runLaunchMaintenance,
} from '../../services/launch';
import { callService, serviceApi } from './serviceApi';

export const {
  useIsFirstRunQuery,
  useCompleteWelcomeMutation,
  useRunLaunchMaintenanceMutation,
} = serviceApi.injectEndpoints({
  endpoints: build => ({
    isFirstRun: build.query({
      queryFn: callService(isFirstRun),
      providesTags: ['FirstRun'],
    }),
    completeWelcome: build.mutation({ queryFn: callService(completeWelcome) }),
    runLaunchMaintenance: build.mutation({
      queryFn: callService(runLaunchMaintenance),
      invalidatesTags: ['Reminders'],
    }),
  }),
});
