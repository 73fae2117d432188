import {fireEvent, screen} from '@testing-library/react-native';
import {DEFAULT_DATABASE_NAME} from '@/app/startup/databaseName';
import {renderApp} from '../support/renderApp';
import {createTestDevice} from '../support/testDevice';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

test('a database from a newer version is left untouched and the driver is told to update', async () => {
  const {services} = createTestDevice();
  const connection = await services.sqlDriver.openConnection(
    DEFAULT_DATABASE_NAME,
  );
  await connection.query({sql: 'PRAGMA user_version = 999'});

  renderApp(services);

  expect(await screen.findByText('Update Platebook')).toBeVisible();
  expect(await connection.query({sql: 'SELECT * FROM sqlite_master'})).toEqual(
    [],
  );
});

test('a corrupt database can be replaced by a new log', async () => {
  const {services} = createTestDevice();
  await services.sqlDriver.importDatabase(
    DEFAULT_DATABASE_NAME,
    new Uint8Array(4096).fill(7),
  );
  renderApp(services);

  fireEvent.press(await screen.findByText('Start a new log'));

  expect(await screen.findByLabelText('Job number')).toBeVisible();
});
