import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { openDatabase } from '../database/openDatabase';
import { editorSlice } from '../features/editor/editorSlice';
import { languagesSlice } from '../features/languages/languagesSlice';
import { librarySlice } from '../features/library/librarySlice';
import { settingsSlice } from '../features/settings/settingsSlice';
import { loadLibrary } from '../features/storage/storageThunks';

/** Opens the database and resolves a store that holds the library. Thunks receive `services` and `database`. */
export async function createStore(services) {
  const connection = await services.openSqlConnection();
  try {
    const database = await openDatabase(connection);
    const store = configureStore({
      reducer: combineSlices(
        editorSlice,
        languagesSlice,
        librarySlice,
        settingsSlice,
      ),
      middleware: getDefaultMiddleware =>
        getDefaultMiddleware({
          thunk: { extraArgument: { ...services, database } },
          // Both checks traverse every open model on each action.
          immutableCheck: false,
          serializableCheck: false,
        }),
    });
    await store.dispatch(loadLibrary());
    return store;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
