import { openRequest } from '../../services/requests';
import { shareImage } from '../../services/shareImage';
import { callService, serviceApi } from './serviceApi';

export const { useOpenRequestMutation, useShareImageMutation } =
  serviceApi.injectEndpoints({
    endpoints: build => ({
      openRequest: build.mutation({
        queryFn: callService(openRequest),
        invalidatesTags: ['Records'],
      }),
      shareImage: build.mutation({ queryFn: callService(shareImage) }),
    }),
  });
