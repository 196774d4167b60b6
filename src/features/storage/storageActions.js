import { createAction } from '@reduxjs/toolkit';

/** Payload: the result of database.readLibrary. */
export const libraryLoaded = createAction('storage/libraryLoaded');

/** Payload: changes that the database has written. */
export const changesCommitted = createAction('storage/changesCommitted');
