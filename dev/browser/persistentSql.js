import { get, set } from 'idb-keyval';
import { createSqlConnection } from '../fakes/sqlConnection';

const STORAGE_KEY = 'laneway-database';

/** Opens the in-memory database from IndexedDB, and stores it there after each batch. */
export async function openPersistentConnection() {
  const connection = await createSqlConnection(await get(STORAGE_KEY));
  let pendingWriteCount = 0;
  return {
    ...connection,
    isWriting: () => pendingWriteCount > 0,
    async executeBatch(statements) {
      pendingWriteCount++;
      try {
        await connection.executeBatch(statements);
        await set(STORAGE_KEY, connection.exportBytes());
      } finally {
        pendingWriteCount--;
      }
    },
  };
}
