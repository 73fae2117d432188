import {act, fireEvent, screen} from '@testing-library/react-native';
import {loadJob} from '@/entities/job/model/jobRepository';
import {insertJob} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {openTestLogbook} from '../support/testDevice';

test.each([
  [300, 'in_progress'],
  [1000, 'collected'],
])(
  'a second tap %i ms after Start leaves the status %s',
  async (delayMs, expectedStatus) => {
    const {database, services} = await openTestLogbook();
    const job = await insertJob(database);
    renderApp(services);
    fireEvent.press(await screen.findByText('J1001'));

    fireEvent.press(await screen.findByText('Start'));
    await act(() => jest.advanceTimersByTimeAsync(delayMs));
    fireEvent.press(screen.getByRole('button', {name: 'Collected'}));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect((await loadJob(database, job.id)).status).toBe(expectedStatus);
  },
);
