import {
  insertRow,
  listBundleInsertions,
  replaceRow,
} from '../../src/database/changes';

/** Returns the changes that fill an empty database for a test. */
export function listSeedChanges({ folders = [], bundles = [], settings = {} }) {
  return [
    ...folders.map(folder => insertRow('folders', folder)),
    ...bundles.flatMap(listBundleInsertions),
    ...Object.entries(settings).map(([id, value]) =>
      replaceRow('settings', { id, value }),
    ),
  ];
}
