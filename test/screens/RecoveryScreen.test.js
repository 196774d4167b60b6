import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createSqlConnection } from '../../dev/fakes/sqlConnection';
import { createTestServices } from '../helpers/createTestServices';
import { pressControl, startApp } from '../helpers/renderApp';

const CORRUPT_BYTES = new Uint8Array(4096).fill(7);
const FAILURE_TITLE = 'Your projects could not be opened';

/** Returns the SQL of each statement that the app runs. */
async function startOnCorruptDatabase() {
  const connection = await createSqlConnection(CORRUPT_BYTES);
  const statements = [];
  connection.setStatementListener(sql => statements.push(sql));
  await startApp({
    ...createFakeServices(),
    openSqlConnection: async () => connection,
  });
  return statements;
}

test('shows the recovery screen for a corrupt database', async () => {
  await startOnCorruptDatabase();

  expect(await screen.findByText(FAILURE_TITLE)).toBeOnTheScreen();
});

test('writes nothing to a corrupt database', async () => {
  const statements = await startOnCorruptDatabase();

  expect(statements).toEqual([expect.stringMatching(/^SELECT/)]);
});

test('asks for an update when a newer version wrote the database', async () => {
  const { services, connection } = await createTestServices();
  await connection.executeBatch([
    ['INSERT INTO schemaVersions VALUES (999)', []],
  ]);

  await startApp(services);

  expect(
    await screen.findByText('Update Laneway to open your projects'),
  ).toBeOnTheScreen();
});

test('leaves the recovery screen when a retry succeeds', async () => {
  const { services } = await createTestServices();
  jest
    .spyOn(services, 'openSqlConnection')
    .mockRejectedValueOnce(new Error('Open timed out'));
  await startApp(services);

  await pressControl('Retry');

  expect(screen.queryByText(FAILURE_TITLE)).not.toBeOnTheScreen();
});
