import { get, set } from 'idb-keyval';
import { createSqlConnection } from '../fakes/sqlConnection';

const STORAGE_KEY = 'laneway-database';

/** Opens the in-memory database from IndexedDB, and stores it there after each batch. */
export async function openPersistentConnection() {
  const connection = await createSqlConnection(await get(STORAGE_KEY));
  return {
    ...connection,
    async executeBatch(statements) {
      await connection.executeBatch(statements);
      await set(STORAGE_KEY, connection.exportBytes());
    },
  };
}
