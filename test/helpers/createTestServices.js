import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createSqlConnection } from '../../dev/fakes/sqlConnection';
import { openDatabase } from '../../src/database/openDatabase';
import { createStore } from '../../src/store/createStore';
import { listSeedChanges } from './listSeedChanges';

/**
 * Returns { services, connection, database }, with `seed` ({ folders, bundles, settings }) stored.
 * `database` reads what the app has written.
 */
export async function createTestServices(seed = {}) {
  const connection = await createSqlConnection();
  const database = await openDatabase(connection);
  await database.writeChanges(listSeedChanges(seed));
  const services = {
    ...createFakeServices(),
    openSqlConnection: async () => connection,
  };
  return { services, connection, database };
}

/** Like createTestServices, and also returns the real `store`. */
export async function createTestStore(seed) {
  const context = await createTestServices(seed);
  return { ...context, store: await createStore(context.services) };
}
