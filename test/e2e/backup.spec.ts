import {REFERENCED_PATHS_SQL, LOG_TABLES} from '@/shared/db/logTables';
import {DAY_MS} from '@/shared/lib/duration';
import {test as baseTest, expect} from './support/fixtures';
import {LAUNCH_TIME, Phone} from './support/phone';
import {expectAccessibleScreen} from './support/screenAudit';

const SAMPLE_LOG = {jobCount: 3, photosPerJob: 2};
const ONLINE_PRO = {isOnline: true, isPro: true};
const UNUSED_CODE = '01234-56789-ABCDE-FGHJK-MNPQF';

/** `newPhone` is a second browser profile, which shares only the server with `phone`. */
const test = baseTest.extend<{newPhone: Phone}>({
  newPhone: async ({browser}, use) => {
    const context = await browser.newContext();
    await use(new Phone(await context.newPage()));
    await context.close();
  },
});

/** Every row, the hash of every file, and the settings. */
function dumpLog({page}: Phone) {
  return page.evaluate(
    async ({tables, pathsSql}) => {
      const {services, getLogbook} = platebookDev.runtime;
      const {database, fileStore, settingsStore} = await getLogbook();
      const files = await database.query<{path: string}>(
        `${pathsSql} ORDER BY 1`,
      );
      return {
        rows: await Promise.all(
          tables.map(({name}) =>
            database.query(`SELECT * FROM ${name} ORDER BY 1, 2`),
          ),
        ),
        fileHashes: await Promise.all(
          files.map(({path}) =>
            services.fileSystem
              .readBytes(fileStore.getAbsolutePath(path))
              .then(services.cryptography.computeSha256),
          ),
        ),
        settings: settingsStore.getState(),
      };
    },
    {tables: LOG_TABLES, pathsSql: REFERENCED_PATHS_SQL},
  );
}

async function toggleAppCloud(phone: Phone) {
  await phone.openTab('Settings');
  await phone.app.getByRole('switch', {name: 'App Cloud'}).click();
}

async function readRestoreCode(phone: Phone) {
  await phone.tapButton('Show my code');
  const code = await phone.app
    .getByRole('img', {name: /^(\w \w \w \w \w(, )?){5}$/})
    .textContent();
  await phone.tapButton('I have kept it safe');
  return code!;
}

async function launchWithCloudBackup(phone: Phone) {
  await phone.launchWithSampleLog(SAMPLE_LOG, ONLINE_PRO);
  await toggleAppCloud(phone);
  await expect(phone.getText('Up to date')).toBeVisible();
  return readRestoreCode(phone);
}

async function enterCodeOnFreshInstall(phone: Phone, code: string) {
  await phone.launch({isOnline: true});
  await phone.tapButton('New phone? Restore your log');
  await phone.fillFields({'Restore Code': code});
}

async function expectSameLog(newPhone: Phone, phone: Phone) {
  await expect(newPhone.getText('3 jobs restored')).toBeVisible();
  for (const jobNumber of ['J1001', 'J1002', 'J1003']) {
    await expect(newPhone.getJobRow(jobNumber)).toBeVisible();
  }
  const restoredLog = await dumpLog(newPhone);
  expect(restoredLog.fileHashes.length).toBeGreaterThanOrEqual(4);
  expect(restoredLog).toEqual(await dumpLog(phone));
}

test('acceptance 11: a Restore Code brings 3 jobs with photos to a second phone', async ({
  phone,
  newPhone,
}) => {
  const code = await launchWithCloudBackup(phone);

  await enterCodeOnFreshInstall(newPhone, code.toLowerCase());
  await newPhone.tapButton('Find my backup');
  await newPhone.tapButton('Restore this backup');

  await expectSameLog(newPhone, phone);
});

test('acceptance 11: the same through a saved file, without Pro', async ({
  phone,
  newPhone,
}) => {
  await phone.launchWithSampleLog(SAMPLE_LOG);
  await phone.openTab('Settings');
  await phone.tapButton(/^Cloud-drive folder/);
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton('Save a backup'),
  ]);
  expect(download.suggestedFilename()).toBe('Platebook-2027-01-20.platebook');

  await enterCodeOnFreshInstall(newPhone, await readRestoreCode(phone));
  const [fileChooser] = await Promise.all([
    newPhone.page.waitForEvent('filechooser'),
    newPhone.tapButton('Use a backup file'),
  ]);
  await fileChooser.setFiles(await download.path());
  await newPhone.tapButton('Restore this backup');

  await expectSameLog(newPhone, phone);
});

test('the old phone stops and asks, and can keep its log under a new code', async ({
  phone,
  newPhone,
}) => {
  const code = await launchWithCloudBackup(phone);
  await enterCodeOnFreshInstall(newPhone, code);
  await newPhone.tapButton('Find my backup');
  await newPhone.tapButton('Restore this backup');
  await newPhone.expectScreen('Jobs');

  await phone.tapButton('Back up now');
  await expect(phone.getText('Which log do you want?')).toBeVisible();
  await expectAccessibleScreen(phone, 'backup-conflict');
  await phone.tapButton('Keep this phone’s log');
  await phone.tapButton('Get a new code');
  await expect(phone.getButton('Copy')).toBeVisible();
  await phone.tapButton('Back');

  await expect(phone.getText('Up to date')).toBeVisible();
  await expectAccessibleScreen(phone, 'backup-settings');
  expect(await readRestoreCode(phone)).not.toBe(code);
});

test('a restore warns about local jobs that the backup lacks, and offers to save them', async ({
  phone,
}) => {
  await launchWithCloudBackup(phone);
  await phone.openTab('Jobs');
  await phone.tapButton('New Job');
  await phone.submitForm({'Job number': 'J2000', Registration: 'AB12 CDE'});
  await phone.tapButton('J2000 saved');
  await phone.openTab('Settings');
  await expect(phone.getSection('Backup')).toContainText(
    'Still to back up1 job',
  );

  await phone.tapButton(/^Restore from code/);
  await expect(phone.getField('Restore Code')).not.toBeEmpty();
  await phone.tapButton('Find my backup');
  await expect(
    phone.getText('This backup lacks 1 job from this phone'),
  ).toBeVisible();
  await expectAccessibleScreen(phone, 'restore-confirmation');
  await phone.tapButton('Save a backup file first');
  await phone.tapButton('Backup saved');
  await phone.tapButton('Restore this backup');
  await phone.tapButton('Replace');

  await expect(phone.getJobRow('J1003')).toBeVisible();
  await expect(phone.getJobRow('J2000')).toBeHidden();
});

test('a cancelled restore can be finished after a restart', async ({
  phone,
  newPhone,
}) => {
  await enterCodeOnFreshInstall(newPhone, await launchWithCloudBackup(phone));
  await newPhone.page.route('**/parts/*', () => undefined);
  await newPhone.tapButton('Find my backup');
  await newPhone.tapButton('Restore this backup');
  await expectAccessibleScreen(newPhone, 'restore-progress');
  await newPhone.tapButton('Cancel');
  await newPhone.page.unrouteAll();

  await newPhone.restart();
  await newPhone.tapButton('New phone? Restore your log');
  await expect(newPhone.getText('A restore is not finished')).toBeVisible();
  await expect(newPhone.getField('Restore Code')).not.toBeEmpty();
  await newPhone.tapButton('Find my backup');
  await newPhone.tapButton('Restore this backup');

  await expectSameLog(newPhone, phone);
});

test('a mistyped code and a code without a backup are not recognised', async ({
  phone,
}) => {
  await phone.launch({isOnline: true});
  await phone.tapButton('Close');
  await phone.tapButton('Restore from a backup');

  for (const code of ['12345', UNUSED_CODE]) {
    await phone.fillFields({'Restore Code': code});
    await expect(phone.getText('Code not recognised')).toBeHidden();
    await phone.tapButton('Find my backup');
    await expect(phone.getText('Code not recognised')).toBeVisible();
  }
  await expectAccessibleScreen(phone, 'restore');
});

test('switching App Cloud on without Pro opens Upgrade', async ({phone}) => {
  await phone.launchWithSampleLog({jobCount: 1});

  await toggleAppCloud(phone);

  await expect(
    phone.getText('App Cloud backup is part of Platebook Pro.'),
  ).toBeVisible();
});

test('a failure is shown, and the backup resumes when the signal returns', async ({
  phone,
}) => {
  await phone.launchWithSampleLog({jobCount: 1}, {isPro: true});
  await toggleAppCloud(phone);
  await expect(phone.getText('There is no signal')).toBeVisible();
  await expect(phone.getText('Nothing can be restored yet')).toBeVisible();

  await phone.setConditions({isOnline: true});

  await expect(phone.getText('Up to date')).toBeVisible();
});

test('after a week without a backup, Jobs offers the kind that the driver prefers', async ({
  phone,
}) => {
  await phone.launch();
  await phone.submitForm({'Job number': 'J1001', Registration: 'AB12 CDE'});
  await phone.tapButton('J1001 saved');
  await expect(phone.getText('No backup for over a week')).toBeHidden();

  await phone.setConditions({
    clockOffsetMs: LAUNCH_TIME + 8 * DAY_MS - Date.now(),
  });
  await expect(phone.getText('No backup for over a week')).toBeVisible();
  await expectAccessibleScreen(phone, 'backup-reminder');
  await phone.tapButton(/Back up$/);
  await phone.tapButton(/^Cloud-drive folder/);
  await phone.app.getByRole('switch', {name: 'This is how I back up'}).click();
  await expectAccessibleScreen(phone, 'file-backup');
  await phone.restart();

  await expect(phone.getButton(/Save a backup$/)).toBeVisible();
  await phone.tapButton('Remind me next week');
  await expect(phone.getText('No backup for over a week')).toBeHidden();
});

test('a shared backup counts once confirmed, and Jobs then asks the driver to keep the code', async ({
  phone,
}) => {
  await phone.page
    .context()
    .grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.launchWithSampleLog({jobCount: 1});
  await phone.openTab('Settings');
  await phone.tapButton(/^Cloud-drive folder/);
  await phone.tapButton('Share');
  await phone.tapButton('Yes, it is saved');
  await phone.tapButton('Backup saved');
  await phone.tapButton('Back');
  await phone.openTab('Jobs');

  await phone.tapButton(/^Keep your new Restore Code safe/);
  await expectAccessibleScreen(phone, 'restore-code');
  await phone.tapButton('Copy');

  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^\w{5}(-\w{5}){4}$/);
});
