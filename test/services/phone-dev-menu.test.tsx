import {fireEvent, render, screen} from '@testing-library/react-native';
import {DevMenu} from '../../dev/phone/DevMenu';
import {ServiceCheckCard} from '../../dev/phone/ServiceCheckCard';
import {assertEqual, assertRejects} from '../../dev/serviceChecks/serviceCheck';
import {createTestDevice} from '../support/testDevice';

// With fake timers, a query's timeout would elapse while the checks wait for real file I/O.
jest.useRealTimers();

test('lists the failing checks and still runs the others', async () => {
  const checks = [
    {title: 'first', check: async () => assertEqual(1, 2)},
    {title: 'second', check: () => assertRejects(Promise.resolve(), /./)},
    {title: 'third', check: async () => assertEqual([1], [1])},
  ];
  render(
    <ServiceCheckCard checks={checks} services={createTestDevice().services} />,
  );

  fireEvent.press(screen.getByText('Run the checks'));

  await screen.findByText('1 of 3 passed');
  expect(screen.getByText('first: Expected 2, received 1')).toBeOnTheScreen();
  expect(screen.getByText('second: Expected a rejection')).toBeOnTheScreen();
});

test('opens the app on the sample log', async () => {
  render(<DevMenu services={createTestDevice().services} />);

  fireEvent.press(screen.getByText('Sample log'));
  fireEvent.press(screen.getByText('Open the app'));

  expect(await screen.findByText(/new jobs this month/)).toBeOnTheScreen();
});
