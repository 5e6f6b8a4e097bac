import { pickDocument } from '../../services/files/pickedDocument';
import { callService, serviceApi } from './serviceApi';

export const { usePickDocumentMutation } = serviceApi.injectEndpoints({
  endpoints: build => ({
    pickDocument: build.mutation({ queryFn: callService(pickDocument) }),
  }),
});
