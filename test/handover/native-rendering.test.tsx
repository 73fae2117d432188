import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {createUnsignedJob, FULL_RECORD} from './signedJob';

async function pressText(text: string) {
  const element = await screen.findByText(text);
  await act(async () => {
    fireEvent.press(element);
  });
}

test('a record opens for signing with React Native’s components', async () => {
  const job = await createUnsignedJob();
  await job.changeRecord('pickup', FULL_RECORD);
  renderApp(job.services);

  await pressText('J1001');
  await pressText('Pickup record');
  await pressText('Sign');

  expect(
    await screen.findByLabelText('Signature box, empty'),
  ).toBeOnTheScreen();
});
