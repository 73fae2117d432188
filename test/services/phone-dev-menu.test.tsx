import {fireEvent, render, screen} from '@testing-library/react-native';
import {DevMenu} from '../../dev/phone/DevMenu';
import {SERVICE_CHECKS} from '../../dev/serviceChecks';
import {createTestDevice} from '../support/testDevice';

// With fake timers, a query's timeout would elapse while the checks wait for real file I/O.
jest.useRealTimers();

test('lists a failing check and still runs the others', async () => {
  const {services} = createTestDevice();
  const clipboard = {...services.clipboard, readText: async () => 'stale'};
  render(<DevMenu services={{...services, clipboard}} />);

  fireEvent.press(screen.getByText('Run the checks'));

  const checkCount = SERVICE_CHECKS.length;
  await screen.findByText(`${checkCount - 1} of ${checkCount} passed`);
  expect(screen.getByText(/^clipboard .* received "stale"$/)).toBeOnTheScreen();
});

test('opens the app on the sample log', async () => {
  render(<DevMenu services={createTestDevice().services} />);

  fireEvent.press(screen.getByText('Sample log'));
  fireEvent.press(screen.getByText('Open the app'));

  expect(
    await screen.findByText(/of 20 new jobs this month/),
  ).toBeOnTheScreen();
});
