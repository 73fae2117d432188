import {type Logbook, openLogbook} from '@/app/startup/openLogbook';
import {deleteJob} from '@/entities/job/model/jobRepository';
import {
  backUpToCloud,
  backUpToFiles,
  type FileBackup,
  getRestoreCode,
  restoreFromCloud,
  restoreFromFiles,
} from '../../dev/node/backupDriver';
import {createNodeSqlDriver} from '../../dev/node/nodeSqlDriver';
import {createRandom} from '../../dev/sampleData/random';
import {insertJob, NOW} from '../support/builders';
import {dumpLog} from '../support/dumpLog';
import {createTestDevice} from '../support/testDevice';
import {
  type BackupPhone,
  dumpCloudBackup,
  insertJobWithPhoto,
  listStoredFiles,
  openPhone,
  restartPhone,
} from './support/backupPhone';
import {
  createConcurrentEdit,
  createFaultInjector,
  createFlippedByte,
  FAILURES,
  type Fault,
} from './support/faults';

const PHOTO_BYTE_COUNT = 100;
const random = createRandom(Number(process.env.PROPERTY_SEED ?? 1));

/** Each takes the phone and the id of its newest job. */
const EDITS: Record<
  string,
  (phone: BackupPhone, jobId: string) => Promise<unknown>
> = {
  'an edit': ({database}) =>
    database.write([{sql: "UPDATE jobs SET notes = 'Edited'"}]),
  'a new job': ({database}) => insertJob(database),
  async 'a deletion'({database, fileStore}, jobId) {
    await deleteJob(database, jobId, NOW);
    await fileStore.removeReleasedFiles();
  },
};
const FAULTS: Record<string, Fault> = {
  ...FAILURES,
  'a flipped byte': createFlippedByte(random),
};
const ALL_FAULT_NAMES = [...Object.keys(FAULTS), ...Object.keys(EDITS)];
const OFFLINE_FAULT_NAMES = ['a kill', 'a full disk', 'a deletion'];

/** Adds a job, runs `operation` with the fault, and resolves to each state that the driver left the log in. */
type FaultRunner = (
  phone: BackupPhone,
  operation: (logbook: Logbook) => Promise<unknown>,
) => Promise<unknown[]>;

/** Repeats `scenario` with the fault one step later each time, until it finishes before the fault. */
async function runAtEveryStep(
  faultName: string,
  scenario: (runWithFault: FaultRunner) => Promise<void>,
) {
  let faultIndex = 0;
  for (let isFaultReached = true; isFaultReached; faultIndex++) {
    await scenario(async (phone, operation) => {
      const {job} = await insertJobWithPhoto(phone, PHOTO_BYTE_COUNT);
      const logStates = [await dumpLog(phone)];
      const fault =
        FAULTS[faultName] ??
        createConcurrentEdit(async () => {
          await EDITS[faultName]!(phone, job.id);
          logStates.push(await dumpLog(phone));
        });
      const injector = createFaultInjector(phone.services);
      const logbook = await openLogbook(injector.services);
      const hasReachedFault = injector.armFault(fault, faultIndex);

      const [result] = await Promise.allSettled([operation(logbook)]);

      isFaultReached = hasReachedFault();
      expect(isFaultReached || result.status === 'fulfilled').toBe(true);
      return logStates;
    });
  }
  expect(faultIndex).toBeGreaterThan(3);
}

/** Uses the current SQLite, because the old one is too slow for hundreds of phones. */
function createFastDevice() {
  const device = createTestDevice();
  device.services.sqlDriver = createNodeSqlDriver(device.conditions);
  return device;
}

function openFastPhone(uploads?: BackupPhone['uploads']) {
  return openPhone(uploads, createFastDevice());
}

beforeAll(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

test.each(ALL_FAULT_NAMES)(
  '%s at any step of an upload leaves a whole log on the server',
  faultName => {
    return runAtEveryStep(faultName, async runWithFault => {
      const phone = await openFastPhone();
      await insertJobWithPhoto(phone, PHOTO_BYTE_COUNT);
      const restoreCode = await backUpToCloud(phone);
      const oldLog = await dumpLog(phone);

      const newLogs = await runWithFault(phone, backUpToCloud);

      expect([oldLog, ...newLogs]).toContainEqual(
        await dumpCloudBackup(phone.uploads, restoreCode, createFastDevice()),
      );
      await backUpToCloud(await restartPhone(phone));
      expect(
        await dumpCloudBackup(phone.uploads, restoreCode, createFastDevice()),
      ).toEqual(newLogs.at(-1));
    });
  },
);

test.each(OFFLINE_FAULT_NAMES)(
  '%s at any step of a file backup exports a whole log or nothing',
  faultName =>
    runAtEveryStep(faultName, async runWithFault => {
      const phone = await openFastPhone();
      const backups: FileBackup[] = [];

      const logs = await runWithFault(phone, async logbook =>
        backups.push(await backUpToFiles(logbook)),
      );

      expect(await dumpLog(await restartPhone(phone))).toEqual(logs.at(-1));
      for (const backup of backups) {
        const newPhone = await openFastPhone();
        await restoreFromFiles(newPhone, backup);
        expect(logs).toContainEqual(await dumpLog(newPhone));
      }
    }),
);

test.each([
  ...ALL_FAULT_NAMES.map(faultName => [faultName, 'cloud']),
  ...OFFLINE_FAULT_NAMES.map(faultName => [faultName, 'file']),
])(
  '%s at any step of a %s restore leaves the whole old log or the whole new one',
  async (faultName, location) => {
    const sourcePhone = await openFastPhone();
    const {photo} = await insertJobWithPhoto(sourcePhone);
    const newCode = await backUpToCloud(sourcePhone);
    const newLog = await dumpLog(sourcePhone);
    const fileBackup = await backUpToFiles(sourcePhone);
    const restoreLog = (logbook: Logbook) =>
      location === 'cloud'
        ? restoreFromCloud(logbook, newCode)
        : restoreFromFiles(logbook, fileBackup);

    await runAtEveryStep(faultName, async runWithFault => {
      const phone = await openFastPhone(new Map(sourcePhone.uploads));
      const oldCode = await getRestoreCode(phone);

      const oldLogs = await runWithFault(phone, restoreLog);

      const restarted = await restartPhone(phone);
      await restarted.fileStore.removeReleasedFiles();
      expect([
        [oldLogs.at(-1), oldCode],
        [newLog, newCode],
      ]).toContainEqual([
        await dumpLog(restarted),
        await getRestoreCode(restarted),
      ]);
      await restoreLog(restarted);
      expect(await listStoredFiles(restarted)).toEqual([photo.filePath]);
      expect(await dumpLog(restarted)).toEqual(newLog);
    });
  },
);
