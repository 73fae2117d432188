import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {getCandidate} from './support/scanner';
import {expectAccessibleScreen} from './support/screenAudit';

const MESSAGE = `Job no: J2044
Reg: LD21 WNB
Collect from: Unit 4, Pontefract Road, Leeds LS26 0JE
Deliver to: 14 Wharf Road, Derby DE24 8UX`;

test.use({permissions: ['clipboard-read', 'clipboard-write']});

test.beforeEach(({phone}) => phone.launch());

async function pasteMessage(phone: Phone, message: string) {
  await phone.page.evaluate(
    text => navigator.clipboard.writeText(text),
    message,
  );
  await phone.tapButton('Paste a job');
  await expect(phone.getField('Message')).toHaveValue(message);
}

test('a pasted message fills the job', async ({phone}) => {
  await pasteMessage(phone, MESSAGE);

  await phone.tapButton('Accept all');

  await expect(phone.getField('Job number')).toHaveValue('J2044');
  await expect(phone.getField('Registration')).toHaveValue('LD21 WNB');
  await expect(phone.getSection('Pickup')).toContainText('LS26 0JE');
  await expect(phone.getSection('Drop-off')).toContainText('14 Wharf Road');
});

test('closing the screen keeps only the tapped candidates', async ({phone}) => {
  await pasteMessage(phone, MESSAGE);

  await getCandidate(phone, 'Registration LD21 WNB').click();
  await phone.tapButton('Close');

  await expect(phone.getField('Registration')).toHaveValue('LD21 WNB');
  await expect(phone.getField('Job number')).toHaveValue('');
});

test('swapping the stops includes a tapped one', async ({phone}) => {
  await pasteMessage(phone, MESSAGE);
  await getCandidate(phone, 'Pickup LS26 0JE').click();

  await phone.tapButton('Swap pickup and drop-off');
  await phone.tapButton('Accept all');

  await expect(phone.getSection('Pickup')).toContainText('DE24 8UX');
  await expect(phone.getSection('Drop-off')).toContainText('LS26 0JE');
});

test('a runner-up can be chosen, and is marked until it is edited', async ({
  phone,
}) => {
  await pasteMessage(phone, `${MESSAGE}\nReg: MA19 RTV`);

  await phone.tapButton(/other readings of Registration/);
  await expectAccessibleScreen(phone, 'paste-job');
  await getCandidate(phone, 'Or MA19 RTV').click();
  await phone.tapButton('Done');

  await expect(phone.getField('Registration')).toHaveValue('MA19 RTV');
  await expect(phone.getText('May be misread')).toBeVisible();
  await expectAccessibleScreen(phone, 'job-form-doubtful');
  await phone.fillFields({Registration: 'MA19 RTY'});
  await expect(phone.getText('May be misread')).toHaveCount(0);
});

test('text past the size limit is refused with a message', async ({phone}) => {
  await pasteMessage(phone, 'word '.repeat(10_001));

  await expect(phone.app.getByRole('alert')).toContainText('50,000');
});
