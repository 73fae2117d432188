import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {renderApp} from '../support/renderApp';
import {createTestDevice} from '../support/testDevice';

async function pressButton(label: string) {
  const button = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(button));
}

beforeEach(() => {
  renderApp(createTestDevice().services);
});

test('VoiceOver announces a field’s error', async () => {
  await pressButton('Check');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Enter the registration to check.', {queue: true});
});

test('a sheet confines VoiceOver', async () => {
  await pressButton('Speak');

  expect(await screen.findByLabelText('Speak a Job')).toHaveProp(
    'accessibilityViewIsModal',
    true,
  );
});
