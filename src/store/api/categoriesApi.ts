import { deleteCategory, saveCategory } from '../../services/categories';
import { readCategories } from '../../services/reads';
import { callService, serviceApi } from './serviceApi';

export const {
  useListCategoriesQuery,
  useSaveCategoryMutation,
  useDeleteCategoryMutation,
} = serviceApi.injectEndpoints({
  endpoints: build => ({
    listCategories: build.query({
      queryFn: callService(readCategories),
      providesTags: ['Records'],
    }),
    saveCategory: build.mutation({
      queryFn: callService(saveCategory),
      invalidatesTags: ['Records'],
    }),
    deleteCategory: build.mutation({
      queryFn: callService(deleteCategory),
      invalidatesTags: ['Records'],
    }),
  }),
});
