import { createSqlConnection } from '../../dev/fakes/sqlConnection';

const ONE_AND_A_HALF_MEGABYTES = '注'.repeat(500000);

let connection;

function selectParameters(count) {
  const parameters = Array(count).fill('a');
  return connection.query(
    `SELECT id FROM notes WHERE id IN (${parameters.map(() => '?')})`,
    parameters,
  );
}

beforeEach(async () => {
  connection = await createSqlConnection();
  await connection.executeBatch([
    ['CREATE TABLE notes (id TEXT PRIMARY KEY, title TEXT, body TEXT)', []],
    ["INSERT INTO notes VALUES ('a', '', '{}')", []],
  ]);
});

test.each([
  "INSERT INTO notes (id) VALUES ('a') ON CONFLICT (id) DO NOTHING",
  'DELETE FROM notes RETURNING id',
  "SELECT json_extract(body, '$.en') FROM notes",
  "SELECT body ->> 'en' FROM notes",
  'SELECT row_number() OVER (ORDER BY id) FROM notes',
  'SELECT id FROM notes ORDER BY title NULLS LAST',
  'SELECT id FROM notes WHERE TRUE',
  'ALTER TABLE notes DROP COLUMN body',
])('the test database rejects %s', async sql => {
  await expect(connection.query(sql)).rejects.toThrow('SQLite 3.9');
});

test('the test database accepts 999 variables', async () => {
  expect(await selectParameters(999)).toEqual([{ id: 'a' }]);
});

test('the test database rejects 1,000 variables', async () => {
  await expect(selectParameters(1000)).rejects.toThrow('exceeds 999');
});

test('the test database rejects writing a row over 2 MB', async () => {
  const write = connection.query('UPDATE notes SET title = ?, body = ?', [
    ONE_AND_A_HALF_MEGABYTES,
    ONE_AND_A_HALF_MEGABYTES,
  ]);

  await expect(write).rejects.toThrow('Row byteCount');
});

test('the test database rejects reading a row that grew over 2 MB', async () => {
  await connection.executeBatch([
    ['UPDATE notes SET title = ?', [ONE_AND_A_HALF_MEGABYTES]],
    ['UPDATE notes SET body = ?', [ONE_AND_A_HALF_MEGABYTES]],
  ]);

  await expect(connection.query('SELECT * FROM notes')).rejects.toThrow(
    'Row byteCount',
  );
});
