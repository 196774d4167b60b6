/** Fails each writing statement as a full disk does, until the returned function is called. */
export function failWrites(connection) {
  connection.setStatementListener(sql => {
    if (!sql.startsWith('SELECT')) {
      throw Object.assign(new Error('database or disk is full'), {
        code: 'diskFull',
      });
    }
  });
  return () => connection.setStatementListener(null);
}
