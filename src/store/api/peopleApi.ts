import { deletePerson } from '../../services/people/deletePerson';
import { getPersonOverview } from '../../services/people/personOverview';
import { addContact, savePerson } from '../../services/people/savePerson';
import {
  readActiveItemsOfPerson,
  readPersonSuggestions,
  readPersonSummaries,
} from '../../services/reads';
import { callService, serviceApi } from './serviceApi';

export const {
  useListPeopleQuery,
  useListPersonSuggestionsQuery,
  useGetPersonOverviewQuery,
  useListActiveItemsOfPersonQuery,
  useLoadActiveItemsOfPersonMutation,
  useSavePersonMutation,
  useAddContactMutation,
  useDeletePersonMutation,
} = serviceApi.injectEndpoints({
  endpoints: build => ({
    listPeople: build.query({
      queryFn: callService(readPersonSummaries),
      providesTags: ['Records'],
    }),
    listPersonSuggestions: build.query({
      queryFn: callService(readPersonSuggestions),
      providesTags: ['Records'],
    }),
    getPersonOverview: build.query({
      queryFn: callService(getPersonOverview),
      providesTags: ['Records'],
    }),
    listActiveItemsOfPerson: build.query({
      queryFn: callService(readActiveItemsOfPerson),
      providesTags: ['Records'],
    }),
    // A one-off read is a mutation, because a lazy query stays subscribed.
    loadActiveItemsOfPerson: build.mutation({
      queryFn: callService(readActiveItemsOfPerson),
    }),
    savePerson: build.mutation({
      queryFn: callService(savePerson),
      invalidatesTags: ['Records'],
    }),
    addContact: build.mutation({
      queryFn: callService(addContact),
      invalidatesTags: ['Records'],
    }),
    deletePerson: build.mutation({
      queryFn: callService(deletePerson),
      invalidatesTags: ['Records'],
    }),
  }),
});
