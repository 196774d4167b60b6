// On iOS the database shares Documents with the exported files. The leading
// dot hides it in the Files app.
export const DATABASE_NAME = '.laneway.db';
