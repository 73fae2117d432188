import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {createTestDevice} from '../support/testDevice';

function getPropsByLabel() {
  const controls = screen.root.findAll(
    node => typeof node.type === 'string' && node.props['aria-label'],
  );
  return new Map(
    controls.map(control => [control.props['aria-label'], control.props]),
  );
}

test.each([
  'Job number',
  'Registration',
  'VIN',
  'Pickup address',
  'Coordinator name',
  'Notes',
])('a keystroke in %s re-renders no other control', async label => {
  renderApp(createTestDevice().services);
  const input = await screen.findByLabelText(label);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const propsBefore = getPropsByLabel();

  await act(async () => fireEvent.changeText(input, 'A'));

  const changedLabels = [...getPropsByLabel()].filter(
    ([name, props]) => propsBefore.has(name) && props !== propsBefore.get(name),
  );
  expect(changedLabels.map(([name]) => name)).toEqual([label]);
});
