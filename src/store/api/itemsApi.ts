import type { LabeledItem } from '../../domain/item';
import { ITEM_PAGE_SIZE, type ItemListQuery } from '../../domain/itemList';
import { deleteItem } from '../../services/items/deleteItem';
import { changeDueDate } from '../../services/items/dueDate';
import {
  recordPartialReturn,
  removePartialReturn,
} from '../../services/items/partialReturns';
import {
  correctReturnDate,
  markItemsReturned,
  reopenItems,
} from '../../services/items/returns';
import { saveItem } from '../../services/items/saveItem';
import {
  readDirectionSummary,
  readItem,
  readItemPage,
  readTitleSuggestions,
} from '../../services/reads';
import { callService, serviceApi } from './serviceApi';

export const {
  useListItemsInfiniteQuery,
  useGetItemQuery,
  useGetDirectionSummaryQuery,
  useListTitleSuggestionsQuery,
  useSaveItemMutation,
  useDeleteItemMutation,
  useChangeDueDateMutation,
  useMarkItemsReturnedMutation,
  useReopenItemsMutation,
  useCorrectReturnDateMutation,
  useRecordPartialReturnMutation,
  useRemovePartialReturnMutation,
} = serviceApi.injectEndpoints({
  endpoints: build => ({
    listItems: build.infiniteQuery<LabeledItem[], ItemListQuery, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage, _pages, lastPageIndex) =>
          lastPage.length === ITEM_PAGE_SIZE ? lastPageIndex + 1 : undefined,
      },
      queryFn: ({ queryArg, pageParam }, api) =>
        callService(readItemPage)(
          { query: queryArg, pageIndex: pageParam },
          api,
        ),
      providesTags: ['Records'],
    }),
    getItem: build.query({
      queryFn: callService(readItem),
      providesTags: ['Records'],
    }),
    getDirectionSummary: build.query({
      queryFn: callService(readDirectionSummary),
      providesTags: ['Records'],
    }),
    listTitleSuggestions: build.query({
      queryFn: callService(readTitleSuggestions),
      providesTags: ['Records'],
    }),
    saveItem: build.mutation({
      queryFn: callService(saveItem),
      invalidatesTags: ['Records'],
    }),
    deleteItem: build.mutation({
      queryFn: callService(deleteItem),
      invalidatesTags: ['Records'],
    }),
    changeDueDate: build.mutation({
      queryFn: callService(changeDueDate),
      invalidatesTags: ['Records'],
    }),
    markItemsReturned: build.mutation({
      queryFn: callService(markItemsReturned),
      invalidatesTags: ['Records'],
    }),
    reopenItems: build.mutation({
      queryFn: callService(reopenItems),
      invalidatesTags: ['Records'],
    }),
    correctReturnDate: build.mutation({
      queryFn: callService(correctReturnDate),
      invalidatesTags: ['Records'],
    }),
    recordPartialReturn: build.mutation({
      queryFn: callService(recordPartialReturn),
      invalidatesTags: ['Records'],
    }),
    removePartialReturn: build.mutation({
      queryFn: callService(removePartialReturn),
      invalidatesTags: ['Records'],
    }),
  }),
});
