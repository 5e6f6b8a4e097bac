import {
  buyPro,
  getProProduct,
  grantPurchases,
  refreshPurchases,
  restorePro,
} from '../../services/pro/purchases';
import { callService, serviceApi } from './serviceApi';

export const {
  useGetProProductQuery,
  useBuyProMutation,
  useRestoreProMutation,
  useGrantPurchasesMutation,
  useRefreshPurchasesMutation,
} = serviceApi.injectEndpoints({
  endpoints: build => ({
    getProProduct: build.query({ queryFn: callService(getProProduct) }),
    buyPro: build.mutation({
      queryFn: callService(buyPro),
      invalidatesTags: ['Settings'],
    }),
    restorePro: build.mutation({
      queryFn: callService(restorePro),
      invalidatesTags: ['Settings'],
    }),
    grantPurchases: build.mutation({
      queryFn: callService(grantPurchases),
      invalidatesTags: ['Settings'],
    }),
    refreshPurchases: build.mutation({
      queryFn: callService(refreshPurchases),
      invalidatesTags: ['Settings'],
    }),
  }),
});
