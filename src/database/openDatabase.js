import { buildStatements } from './buildStatements';
import { MIGRATIONS } from './migrations';
import { readBundle, readLibrary, readModel } from './readEntities';
import { runMigrations } from './runMigrations';

/** Migrates the schema and returns the app's access to it. Calls run one at a time, in order. */
export async function openDatabase(connection) {
  await runMigrations(connection, MIGRATIONS);

  let queue = Promise.resolve();
  let unsavedChanges = [];

  function enqueueTask(task) {
    const result = queue.then(task);
    // The caller receives the rejection through `result`.
    queue = result.catch(() => {});
    return result;
  }

  async function executeAfterUnsaved(changes) {
    const statements = unsavedChanges.concat(changes).flatMap(buildStatements);
    if (statements.length > 0) {
      await connection.executeBatch(statements);
    }
    unsavedChanges = [];
  }

  return {
    readLibrary: () => enqueueTask(() => readLibrary(connection)),
    readModel: diagramId => enqueueTask(() => readModel(connection, diagramId)),
    readBundle: (projectId, options) =>
      enqueueTask(() => readBundle(connection, projectId, options)),

    /** Writes `changes` atomically. On failure they are dropped. */
    writeChanges: changes => enqueueTask(() => executeAfterUnsaved(changes)),

    /** Writes `changes` atomically. On failure they are kept, and precede the next write. */
    saveEdit: changes =>
      enqueueTask(() => {
        unsavedChanges = unsavedChanges.concat(changes);
        return executeAfterUnsaved([]);
      }),
  };
}
