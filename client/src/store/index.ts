import { configureStore } from '@reduxjs/toolkit';
import { api, type WriteExtra } from '@waste/frontend';

/** Each sign-in gets a store of its own, so no cached reply can pass to the next user. */
export function createStore(extraArgument: WriteExtra) {
  return configureStore({
    reducer: { [api.reducerPath]: api.reducer },
    middleware: (defaults) =>
      // Both checks walk the whole state at every action, which stalls a list of thousands of rows in development.
      defaults({ thunk: { extraArgument }, serializableCheck: false, immutableCheck: false }).concat(api.middleware),
  });
}
