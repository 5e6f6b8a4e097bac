import { configureStore, type Store } from '@reduxjs/toolkit';
import type { Dependencies } from '../types/dependencies';
import { serviceApi } from './api/serviceApi';
import { listFiltersSlice } from './listFiltersSlice';

export function createStore(dependencies: Dependencies): Store {
  return configureStore({
    reducer: {
      [serviceApi.reducerPath]: serviceApi.reducer,
      [listFiltersSlice.reducerPath]: listFiltersSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk every cached row on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serviceApi.middleware),
  });
}
