import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '@/app/App';
import {createAppRuntime} from '@/app/startup/appRuntime';
import {deletePhoto} from '@/entities/photo/model/photoRepository';
import {createUnsignedJob, FULL_RECORD, SIGNATURE} from './signedJob';

// The bottom sheet warns that the test renderer has no native scroll view.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

async function pressText(text: string) {
  const element = await screen.findByText(text);
  await act(async () => {
    fireEvent.press(element);
  });
}

/** Opens the pickup record for signing, and draws a signature without saving it. */
async function drawSignature() {
  const job = await createUnsignedJob();
  await job.changeRecord('pickup', FULL_RECORD);
  const photo = await job.addPickupPhoto('front');
  const runtime = createAppRuntime(job.services);
  render(<App runtime={runtime} />);

  await pressText('J1001');
  await pressText('Pickup record');
  await pressText('Sign');
  const signatureBox = await screen.findByLabelText('Signature box, empty');
  await act(async () => fireEvent(signatureBox, 'stroke', SIGNATURE.pathData));
  await screen.findByLabelText('Signature box, signed');
  return {...job, ...(await runtime.getLogbook()), photo};
}

test('a drawing is cleared if the record changes before it is saved', async () => {
  const {database, photo} = await drawSignature();

  await act(() => deletePhoto(database, photo.id));

  expect(
    await screen.findByLabelText('Signature box, empty'),
  ).toBeOnTheScreen();
});

test('Nobody available asks before it discards a drawing', async () => {
  const {readEvidence} = await drawSignature();

  await pressText('Nobody available');

  expect(await screen.findByText('Discard this signature?')).toBeOnTheScreen();
  expect((await readEvidence()).handover.pickup.signOff).toBeNull();
});
