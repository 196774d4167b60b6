import { mapValues } from '../diagram/collections';
import { buildStatements } from './buildStatements';
import { MIGRATIONS } from './migrations';
import { readBundle, readEntity, readLibrary, readModel } from './readEntities';
import { runMigrations } from './runMigrations';

function createAccess(connection) {
  return {
    readLibrary: () => readLibrary(connection),
    readEntity: (table, id) => readEntity(connection, table, id),
    readModel: diagramId => readModel(connection, diagramId),
    readBundle: (projectId, options) =>
      readBundle(connection, projectId, options),

    /** Writes all of `changes` or none. */
    async writeChanges(changes) {
      if (changes.length > 0) {
        await connection.executeBatch(changes.flatMap(buildStatements));
      }
    },
  };
}

/** Migrates the schema and returns the app's access to it. Calls run one at a time, in order. */
export async function openDatabase(connection) {
  await runMigrations(connection, MIGRATIONS);

  const access = createAccess(connection);
  let queue = Promise.resolve();

  /** Runs `task(access)` with no other call in between. A task that awaits a queued call deadlocks. */
  function runExclusive(task) {
    const result = queue.then(() => task(access));
    // The caller receives the rejection through `result`.
    queue = result.catch(() => {});
    return result;
  }

  const queuedAccess = mapValues(
    access,
    method =>
      (...parameters) =>
        runExclusive(() => method(...parameters)),
  );
  return { ...queuedAccess, runExclusive };
}
