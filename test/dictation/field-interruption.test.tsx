import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {renderApp} from '../support/renderApp';
import {createTestDevice} from '../support/testDevice';

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function pressButton(label: string) {
  return act(async () => fireEvent.press(screen.getByLabelText(label)));
}

/** Leaves the notes field listening, with two of four words heard. */
async function startDictatingNotes() {
  renderApp(
    createTestDevice({spokenPhrase: 'gate locked rang office'}).services,
  );
  await screen.findByLabelText('Notes');
  await pressButton('Dictate notes');
  await advanceTime(400);
}

test('typing ends the dictation and is not overwritten', async () => {
  await startDictatingNotes();

  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Gate open'),
  );
  await advanceTime(1000);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Gate open');
  expect(screen.queryByLabelText('Undo dictated notes')).toBeNull();
});

test('a second microphone stops the first and keeps its words', async () => {
  await startDictatingNotes();

  await pressButton('Dictate coordinator name');
  await advanceTime(1000);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Gate locked');
  expect(screen.getAllByLabelText('Stop dictating')).toHaveLength(1);
});

test('leaving the app stops the microphone and keeps the words', async () => {
  await startDictatingNotes();

  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock
      .calls) {
      listener('background');
    }
  });
  await advanceTime(1000);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Gate locked');
  expect(screen.queryByLabelText('Stop dictating')).toBeNull();
});

test('leaving the screen stops the microphone and keeps the words', async () => {
  await startDictatingNotes();
  const notesInput = screen.getByLabelText('Notes');

  await act(async () =>
    fireEvent.press(screen.getAllByText('Saved Locations')[0]!),
  );
  await advanceTime(1000);

  expect(notesInput).toHaveDisplayValue('Gate locked');
});
