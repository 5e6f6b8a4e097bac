import { configureStore, type Store } from '@reduxjs/toolkit';
import type { Dependencies } from '../types/dependencies';
import { serviceApi } from './api/serviceApi';

export function createStore(dependencies: Dependencies): Store {
  return configureStore({
    reducer: { [serviceApi.reducerPath]: serviceApi.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // The store has no reducer of ours to check, and both checks walk every cached row.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serviceApi.middleware),
  });
}
