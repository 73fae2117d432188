import {fireEvent, screen} from '@testing-library/react-native';
import {insertSampleLog} from '../../dev/sampleData/sampleLog';
import {renderApp} from '../support/renderApp';
import {openTestLogbook} from '../support/testDevice';

function ThrowingPicker(): never {
  throw new TypeError('Unexpected render error');
}

// Saves J1001, types J2000 into a new job, and then renders a component that throws.
beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const logbook = await openTestLogbook();
  await insertSampleLog(logbook, logbook.services, {jobCount: 1});
  renderApp({...logbook.services, DateTimePicker: ThrowingPicker});
  fireEvent.press(await screen.findByText('New Job'));
  fireEvent.changeText(await screen.findByLabelText('Job number'), 'J2000');
  fireEvent.press(screen.getByLabelText(/^Scheduled date/));
});

test('a render error shows the recovery screen', async () => {
  expect(await screen.findByText('Something went wrong')).toBeVisible();
});

test('Try again reopens the unsaved form', async () => {
  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByLabelText('Job number')).toHaveDisplayValue(
    'J2000',
  );
});

test('the log is intact and writable after Try again', async () => {
  fireEvent.press(await screen.findByText('Try again'));
  fireEvent.changeText(await screen.findByLabelText('Registration'), 'A1');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('2 of 20 new jobs this month')).toBeVisible();
});
