import {readdirSync} from 'node:fs';
import {DAY_MS} from '@/shared/lib/duration';
import {backUpToCloud, restoreFromCloud} from '../../dev/node/backupDriver';
import {createRandom} from '../../dev/sampleData/random';
import {openPhone} from '../backup/support/backupPhone';
import {dumpLog} from '../support/dumpLog';
import {ACTIONS, planCloudBackup, planJobCreation} from './actions';
import {type AppProcess, startKillableProcess} from './killableProcess';
import {type LogModel, readActualModel} from './logModel';

const ACTION_COUNT = Number(process.env.WALK_ACTION_COUNT ?? 250);
const TIMEOUT_MS = ACTION_COUNT * 500;

/** About how many kill points the longest edit and a typical backup pass. */
const EDIT_STEP_COUNT = 22;
const BACKUP_STEP_COUNT = 80;

async function listFiles({database, services}: AppProcess) {
  const rows = await database.query<{path: string}>(
    'SELECT filePath AS path FROM photos UNION SELECT receiptPath FROM legs',
  );
  return {
    referencedFiles: rows.map(row => row.path).sort(),
    storedFiles: readdirSync(
      `${services.fileSystem.dataDirectory}/files`,
    ).sort(),
  };
}

// Start-up warns when a full disk prevents its bookkeeping.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

test(
  `the log and its restored backup match the model after ${ACTION_COUNT} random actions with kills, a full disk, lost signal and clock changes`,
  async () => {
    const random = createRandom(Number(process.env.PROPERTY_SEED ?? 1));
    const hasChance = (percent: number) =>
      random.nextInteger(1, 100) <= percent;
    const {services, conditions, uploads} = await openPhone();
    let app = await startKillableProcess(services);
    let model: LogModel = {jobsById: {}, creationMonths: []};
    let now = Date.parse('2027-03-20T23:30:00Z');

    for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
      const isDiskFull = hasChance(10);
      now += hasChance(5) ? random.nextInteger(-5, 10) * DAY_MS : 0;
      conditions.setState({
        isDiskFull,
        isOnline: hasChance(50),
        clockOffsetMs: now - Date.now(),
      });

      const jobId = random.pickItem(Object.keys(model.jobsById).sort());
      const planAction = jobId ? random.pickItem(ACTIONS) : planJobCreation;
      const changedModel = structuredClone(model);
      const runAction = await planAction({
        app,
        random,
        model: changedModel,
        jobId,
        now,
      });
      const {fileStore} = app;
      const maxStepCount =
        planAction === planCloudBackup ? BACKUP_STEP_COUNT : EDIT_STEP_COUNT;
      const wasKilled = await app
        .runUntilKilled(
          () => runAction().then(fileStore.removeReleasedFiles),
          hasChance(50) ? random.nextInteger(0, maxStepCount) : Infinity,
        )
        .catch(error => (isDiskFull ? false : Promise.reject(error)));
      if (wasKilled) {
        app = await startKillableProcess(services);
        await app.photoQueue.waitForPendingPhotos();
      }

      const actualModel = await readActualModel(app.database);
      if (wasKilled) {
        expect([model, changedModel]).toContainEqual(actualModel);
      } else {
        expect(actualModel).toEqual(isDiskFull ? model : changedModel);
      }
      const {referencedFiles, storedFiles} = await listFiles(app);
      expect(
        referencedFiles.filter(path => !storedFiles.includes(path)),
      ).toEqual([]);
      model = actualModel;
    }

    conditions.setState({isDiskFull: false, isOnline: true});
    app = await startKillableProcess(services);
    await app.fileStore.removeReleasedFiles();
    const {referencedFiles, storedFiles} = await listFiles(app);
    expect(storedFiles).toEqual(referencedFiles);

    const secondPhone = await openPhone(uploads);
    await restoreFromCloud(secondPhone, await backUpToCloud(app));
    expect(await readActualModel(secondPhone.database)).toEqual(model);
    expect(await dumpLog(secondPhone)).toEqual(await dumpLog(app));
  },
  TIMEOUT_MS,
);
