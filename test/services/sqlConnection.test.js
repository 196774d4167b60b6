import { loadServices, PLATFORMS } from './mocks/mockDevice';

const INSERT_STEP = 'INSERT INTO steps (id, label, parentId) VALUES (?, ?, ?)';

describe.each(PLATFORMS)('openSqlConnection on %s', platform => {
  async function openWithTable() {
    const connection = await loadServices(platform).openSqlConnection();
    await connection.executeBatch([
      [
        'CREATE TABLE steps (id INTEGER PRIMARY KEY, label TEXT, parentId REFERENCES steps)',
      ],
    ]);
    return connection;
  }

  afterEach(() => jest.useRealTimers());

  test('opens a hidden file in the documents directory', async () => {
    const { openSqlConnection, nativeModules } = loadServices(platform);
    await openSqlConnection();
    const [options] = nativeModules.SQLite.open.mock.lastCall;
    expect(options).toMatchObject({ name: '.laneway.db', dblocation: 'docs' });
  });

  test('returns the rows that a batch wrote', async () => {
    const connection = await openWithTable();
    await connection.executeBatch([[INSERT_STEP, [1, "Prüfen'; --", null]]]);
    expect(
      await connection.query('SELECT * FROM steps WHERE id = ?', [1]),
    ).toEqual([{ id: 1, label: "Prüfen'; --", parentId: null }]);
  });

  test('accepts an empty batch', async () => {
    const connection = await openWithTable();
    await expect(connection.executeBatch([])).resolves.toBeUndefined();
  });

  test('enforces foreign keys', async () => {
    const connection = await openWithTable();
    await expect(
      connection.executeBatch([[INSERT_STEP, [1, 'Ship', 99]]]),
    ).rejects.toThrow('FOREIGN KEY constraint failed');
  });

  test('rolls a batch back when a statement fails', async () => {
    const connection = await openWithTable();
    const batch = connection.executeBatch([
      [INSERT_STEP, [1, 'Check', null]],
      [INSERT_STEP, [1, 'Ship', null]],
    ]);
    await expect(batch).rejects.toThrow('UNIQUE constraint failed');
    expect(await connection.query('SELECT * FROM steps')).toEqual([]);
  });

  test('sends ROLLBACK when COMMIT fails', async () => {
    const connection = await openWithTable();
    const batch = connection.executeBatch([
      ['PRAGMA defer_foreign_keys = ON'],
      [INSERT_STEP, [1, 'Ship', 99]],
    ]);
    await expect(batch).rejects.toThrow('FOREIGN KEY constraint failed');
    expect(await connection.query('SELECT * FROM steps')).toEqual([]);
  });

  test('rejects with diskFull when the database cannot grow', async () => {
    const connection = await openWithTable();
    await connection.query('PRAGMA max_page_count = 2');
    const batch = connection.executeBatch([
      [INSERT_STEP, [1, 'x'.repeat(100000), null]],
    ]);
    await expect(batch).rejects.toMatchObject({ code: 'diskFull' });
  });

  test('runs a query after one has failed', async () => {
    const connection = await openWithTable();
    await expect(connection.query('SELECT * FROM lanes')).rejects.toThrow(
      'no such table',
    );
    expect(await connection.query('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  });

  test('closes the native database', async () => {
    const { openSqlConnection, nativeModules } = loadServices(platform);
    const connection = await openSqlConnection();
    await connection.close();
    expect(nativeModules.SQLite.close).toHaveBeenCalledTimes(1);
  });

  test('rejects when the file is corrupt', async () => {
    const { openSqlConnection, nativeModules } = loadServices(platform);
    nativeModules.SQLite.open.mockImplementation(
      (options, onSuccess, onError) => onError('Unable to open database'),
    );
    await expect(openSqlConnection()).rejects.toThrow(
      'Could not open database',
    );
  });

  test('rejects when the native open never calls back', async () => {
    jest.useFakeTimers();
    const { openSqlConnection, nativeModules } = loadServices(platform);
    nativeModules.SQLite.open.mockImplementation(() => {});
    const opening = openSqlConnection();
    jest.advanceTimersByTime(10000);
    await expect(opening).rejects.toThrow('timed out after 10000 ms');
  });
});
