import { createAction } from '@reduxjs/toolkit';

/** Payload: the result of database.readLibrary. */
export const libraryLoaded = createAction('storage/libraryLoaded');

/** Payload: changes that the database has written. `baseSessions` are the editor's sessions as that write began. */
export const changesCommitted = createAction(
  'storage/changesCommitted',
  (changes, baseSessions = {}) => ({
    payload: changes,
    meta: { baseSessions },
  }),
);
