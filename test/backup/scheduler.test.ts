import {createAppRuntime} from '@/app/startup/appRuntime';
import {postponeReminder} from '@/features/backup/model/backupCommands';
import {
  runBackgroundUpload,
  startBackupScheduler,
} from '@/features/backup/model/backupScheduler';
import {isReminderDue} from '@/features/backup/model/reminder';
import {getUploadDelayMs} from '@/features/backup/model/uploadSchedule';
import {DAY_MS, MINUTE_MS} from '@/shared/lib/duration';
import {createFakeBackgroundTask} from '../../dev/fakes/fakeBackgroundTask';
import {
  backUpToCloud,
  backUpToFiles,
  getRestoreCode,
} from '../../dev/node/backupDriver';
import {insertJob} from '../support/builders';
import {dumpLog} from '../support/dumpLog';
import {
  dumpCloudBackup,
  openPhoneWithJob,
  restartPhone,
} from './support/backupPhone';

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']}));
afterEach(() => jest.clearAllTimers());

async function startPhone(cloudBackupOn: boolean) {
  const phone = await openPhoneWithJob();
  const {statusStore} = phone.backupManager;
  const backgroundTask = createFakeBackgroundTask();
  phone.services.backgroundTask = backgroundTask;
  const getHead = jest.spyOn(phone.services.backupApi, 'getHead');
  const scheduler = startBackupScheduler(phone.backupManager);
  await phone.settingsStore.updateState({cloudBackupOn});

  /** Resolves to the number of uploads that started in that time. */
  async function advanceMinutes(minuteCount: number) {
    getHead.mockClear();
    await jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS + 10);
    while (statusStore.getState().progress !== null) {
      await new Promise(setImmediate);
    }
    return getHead.mock.calls.length;
  }

  const hasReminder = () => isReminderDue(statusStore.getState(), Date.now());
  return {...phone, backgroundTask, scheduler, advanceMinutes, hasReminder};
}

test('with App Cloud off, no call is made', async () => {
  const {advanceMinutes} = await startPhone(false);

  expect(await advanceMinutes(60)).toBe(0);
});

test('without Pro, no call is made', async () => {
  const {advanceMinutes, entitlementStore} = await startPhone(true);
  await entitlementStore.updateState({isPro: false});

  expect(await advanceMinutes(60)).toBe(0);
});

test('an unchanged log is uploaded only once', async () => {
  const {advanceMinutes} = await startPhone(true);

  expect([await advanceMinutes(0), await advanceMinutes(60)]).toEqual([1, 0]);
});

test('a change is uploaded 15 minutes after the previous backup', async () => {
  const {advanceMinutes, database} = await startPhone(true);
  await advanceMinutes(0);

  await insertJob(database);

  expect([await advanceMinutes(14), await advanceMinutes(1)]).toEqual([0, 1]);
});

test('a changed setting is uploaded', async () => {
  const {advanceMinutes, settingsStore} = await startPhone(true);
  await advanceMinutes(0);

  await settingsStore.updateState({driverName: 'Sam'});

  expect(await advanceMinutes(15)).toBe(1);
});

test('a clock that was set back does not suspend uploads', async () => {
  const {advanceMinutes, conditions, database} = await startPhone(true);
  await advanceMinutes(0);

  conditions.setState({clockOffsetMs: -365 * DAY_MS});
  await insertJob(database);

  expect(await advanceMinutes(15)).toBe(1);
});

test('a clock that was set back does not suspend retries', async () => {
  const {advanceMinutes, conditions} = await startPhone(true);
  conditions.setState({isOnline: false});
  await advanceMinutes(0);

  conditions.setState({clockOffsetMs: -DAY_MS});

  expect(await advanceMinutes(1)).toBe(1);
});

test('a restart does not shorten the 15 minutes', async () => {
  const phone = await startPhone(true);
  await phone.advanceMinutes(0);
  await insertJob(phone.database);
  await phone.advanceMinutes(5);

  const {context, statusStore} = (await restartPhone(phone)).backupManager;

  expect(
    getUploadDelayMs(context, statusStore.getState())! / MINUTE_MS,
  ).toBeCloseTo(10);
});

test('a change made while Pro had lapsed is uploaded when Pro returns', async () => {
  const {advanceMinutes, database, entitlementStore} = await startPhone(true);
  await advanceMinutes(0);
  await entitlementStore.updateState({isPro: false});
  await insertJob(database);
  await advanceMinutes(60);

  await entitlementStore.updateState({isPro: true});

  expect(await advanceMinutes(0)).toBe(1);
});

test('the wait doubles after each failure, up to an hour', async () => {
  const {advanceMinutes, conditions} = await startPhone(true);
  conditions.setState({isOnline: false});
  await advanceMinutes(0);

  for (const expectedMinutes of [1, 2, 4, 8, 16, 32, 60, 60]) {
    expect([
      await advanceMinutes(expectedMinutes - 0.5),
      await advanceMinutes(0.5),
    ]).toEqual([0, 1]);
  }
});

test('a returning signal ends the wait', async () => {
  const {advanceMinutes, backupManager, conditions} = await startPhone(true);
  conditions.setState({isOnline: false});
  await advanceMinutes(0);

  conditions.setState({isOnline: true});

  expect(await advanceMinutes(0)).toBe(1);
  expect(backupManager.statusStore.getState().failureMessage).toBeNull();
});

test('the background task uploads the last job after the app has closed', async () => {
  const phone = await startPhone(true);
  await phone.advanceMinutes(0);
  await insertJob(phone.database);
  phone.scheduler.stop();
  await phone.advanceMinutes(15);

  createAppRuntime(phone.services);
  await phone.backgroundTask.triggerTask(new AbortController().signal);

  expect(
    await dumpCloudBackup(phone.uploads, await getRestoreCode(phone)),
  ).toEqual(await dumpLog(phone));
});

test('the background task does not wait out a backoff', async () => {
  const {advanceMinutes, backupManager, conditions, scheduler} =
    await startPhone(true);
  conditions.setState({isOnline: false});
  await advanceMinutes(0);
  scheduler.stop();
  conditions.setState({isOnline: true});

  await runBackgroundUpload(backupManager, new AbortController().signal);

  expect(backupManager.statusStore.getState().cloudBackupAt).not.toBeNull();
});

test('the background task stops when its time runs out', async () => {
  const phone = await startPhone(true);
  const controller = new AbortController();
  phone.services.backupApi.findMissingParts = async (_, names) => {
    controller.abort();
    return names;
  };

  createAppRuntime(phone.services);
  await phone.backgroundTask.triggerTask(controller.signal);

  expect([controller.signal.aborted, phone.uploads.size]).toEqual([true, 0]);
});

describe('the reminder', () => {
  const DAY_MINUTES = DAY_MS / MINUTE_MS;

  test('is due a week after the first change without a backup', async () => {
    const {advanceMinutes, database, hasReminder} = await startPhone(false);
    await advanceMinutes(6 * DAY_MINUTES);
    await insertJob(database);
    expect(hasReminder()).toBe(false);

    await advanceMinutes(DAY_MINUTES);

    expect(hasReminder()).toBe(true);
  });

  test('is due a week after a clock that was ahead is corrected', async () => {
    const {advanceMinutes, backupManager, conditions, database, hasReminder} =
      await startPhone(false);
    conditions.setState({clockOffsetMs: 365 * DAY_MS});
    await postponeReminder(backupManager);

    conditions.setState({clockOffsetMs: 0});
    await insertJob(database);
    await advanceMinutes(7 * DAY_MINUTES);

    expect(hasReminder()).toBe(true);
  });

  test('returns a week after it is dismissed', async () => {
    const {advanceMinutes, backupManager, hasReminder} =
      await startPhone(false);
    await advanceMinutes(7 * DAY_MINUTES);
    await postponeReminder(backupManager);
    await advanceMinutes(6 * DAY_MINUTES);
    expect(hasReminder()).toBe(false);

    await advanceMinutes(DAY_MINUTES);

    expect(hasReminder()).toBe(true);
  });

  test.each([
    ['cloud', backUpToCloud],
    ['file', backUpToFiles],
  ])('is cleared by a %s backup', async (_, backUpLog) => {
    const phone = await startPhone(false);
    await phone.advanceMinutes(7 * DAY_MINUTES);

    await backUpLog(phone);
    await phone.advanceMinutes(30 * DAY_MINUTES);

    expect(phone.hasReminder()).toBe(false);
  });
});
