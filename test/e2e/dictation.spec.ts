import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {expectAccessibleScreen} from './support/screenAudit';

/** Takes the fake recognizer over a minute to play. */
const ENDLESS_PHRASE = 'still waiting at the gate '.repeat(100);

async function speakPhrase(
  phone: Phone,
  buttonName: string,
  spokenPhrase: string,
) {
  await phone.setConditions({spokenPhrase});
  await phone.tapButton(buttonName);
}

function expectCandidate(phone: Phone, name: string) {
  return expect(phone.app.getByRole('checkbox', {name})).toBeVisible();
}

test('a name is dictated with no signal, and silence stops the microphone', async ({
  phone,
}) => {
  await phone.launch();

  await speakPhrase(phone, 'Dictate coordinator name', "it's dave o'brien");

  await expect(phone.getField('Coordinator name')).toHaveValue("Dave O'Brien");
  await expect(phone.getButton('Dictate coordinator name')).toBeVisible();
});

test('a known coordinator who sounds the same is offered, not substituted', async ({
  phone,
}) => {
  await phone.launch();
  await phone.submitForm({
    'Job number': 'J1001',
    Registration: 'AB12 CDE',
    'Coordinator name': 'Stephen Clarke',
  });
  await phone.tapButton('New Job');

  await speakPhrase(phone, 'Dictate coordinator name', 'steven clark');
  await phone
    .getButton('Undo dictated coordinator name')
    .scrollIntoViewIfNeeded();

  await expect(phone.getField('Coordinator name')).toHaveValue('Steven Clark');
  await expectAccessibleScreen(phone, 'dictation-similar-name');
  await phone.tapButton('Stephen Clarke');
  await expect(phone.getField('Coordinator name')).toHaveValue(
    'Stephen Clarke',
  );
});

test('a dictated leg note is appended and saved', async ({phone}) => {
  await phone.launch();
  await phone.createAndOpenJob();
  await phone.tapButton('Add leg');
  await phone.fillFields({To: 'York', Notes: 'Off peak.'});

  await speakPhrase(phone, 'Dictate notes', 'train was cancelled full stop');
  await expect(phone.getField('Notes')).toHaveValue(
    'Off peak. Train was cancelled.',
  );
  await phone.tapButton('Save');
  await phone.tapButton(/^Train to York/);

  await expect(phone.getField('Notes')).toHaveValue(
    'Off peak. Train was cancelled.',
  );
});

test('Undo restores the text from before the dictation', async ({phone}) => {
  await phone.launch();
  await phone.fillFields({Notes: 'Two keys.'});
  await speakPhrase(phone, 'Dictate notes', ENDLESS_PHRASE);
  await phone.getText('Listening…').scrollIntoViewIfNeeded();
  await expectAccessibleScreen(phone, 'dictation-listening');

  await phone.tapButton('Stop dictating');
  await phone.tapButton('Undo dictated notes');

  await expect(phone.getField('Notes')).toHaveValue('Two keys.');
});

test('with the microphone denied, the hint shows and typing works', async ({
  phone,
}) => {
  await phone.launch({isDictationAllowed: false});

  await phone.tapButton('Dictate coordinator name');
  await phone.getButton('Open Settings').scrollIntoViewIfNeeded();

  await expect(phone.getText('Microphone is off')).toBeVisible();
  await expectAccessibleScreen(phone, 'dictation-denied');
  await phone.createAndOpenJob({'Coordinator name': 'Sarah Lloyd'});
  await expect(phone.getText('Sarah Lloyd')).toBeVisible();
});

test('dictation works after the microphone is allowed in Settings', async ({
  phone,
}) => {
  await phone.launch({isDictationAllowed: false});
  await phone.tapButton('Dictate coordinator name');

  await phone.tapButton('Open Settings');
  await speakPhrase(phone, 'Dictate coordinator name', 'erm karen');

  await expect(phone.getField('Coordinator name')).toHaveValue('Karen');
});

test('without the speech model, the hint says how to get it', async ({
  phone,
}) => {
  await phone.launch({isSpeechModelInstalled: false});

  await phone.tapButton('Dictate notes');

  await expect(phone.getText('download English (UK)')).toBeVisible();
});

test('a job is spoken and saved in three taps', async ({phone}) => {
  await phone.launch({
    spokenPhrase:
      'job 44719, reg alpha bravo one two charlie delta echo, from LS1 4AP to M17 1AB',
  });

  await phone.tapButton('Speak');
  await expectCandidate(phone, 'Drop-off M17 1AB');
  await expectAccessibleScreen(phone, 'speak-job');
  await phone.tapButton('Accept all');
  await phone.tapButton('Save');

  await expect(phone.getJobRow('44719')).toContainText(
    /AB12 CDE.*LS1 4AP.*M17 1AB/,
  );
});

test('a leg is spoken in two parts and saved', async ({phone}) => {
  await phone.launch();
  await phone.createAndOpenJob();
  await phone.tapButton('Add leg');

  await speakPhrase(
    phone,
    'Speak',
    'bus from Leeds to York twelve pounds forty',
  );
  await expectCandidate(phone, 'Cost £12.40');
  await speakPhrase(phone, 'Say more', 'twenty five miles');
  await expectCandidate(phone, 'Distance 25 mi');
  await expectAccessibleScreen(phone, 'speak-leg');
  await phone.tapButton('Accept all');
  await phone.tapButton('Save');

  await expect(phone.getButton(/^Leeds to York/)).toContainText('Bus');
  await expect(phone.getText('25 mi · £12.40')).toBeVisible();
});

test('with the microphone denied, Speak leads back to typing', async ({
  phone,
}) => {
  await phone.launch({isDictationAllowed: false});

  await phone.tapButton('Speak');
  await expect(phone.getText('Microphone is off')).toBeVisible();
  await expectAccessibleScreen(phone, 'speak-denied');
  await phone.tapButton('Type instead');

  await expect(phone.app.getByRole('dialog')).toBeHidden();
});
