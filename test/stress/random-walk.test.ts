import {readdirSync} from 'node:fs';
import {DAY_MS} from '@/shared/lib/duration';
import {createRandom} from '../../dev/sampleData/random';
import {createTestDevice} from '../support/testDevice';
import {ACTIONS, planJobCreation} from './actions';
import {type AppProcess, startKillableProcess} from './killableProcess';
import {type LogModel, readActualModel} from './logModel';

const ACTION_COUNT = Number(process.env.WALK_ACTION_COUNT ?? 250);
const TIMEOUT_MS = ACTION_COUNT * 500;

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
  `the log matches its model through ${ACTION_COUNT} random actions with kills, a full disk, lost signal and clock changes`,
  async () => {
    const random = createRandom(Number(process.env.PROPERTY_SEED ?? 1));
    const hasChance = (percent: number) =>
      random.nextInteger(1, 100) <= percent;
    const {services, conditions} = createTestDevice();
    let app = await startKillableProcess(services);
    let model: LogModel = {jobsById: {}, creationMonths: []};
    let now = Date.parse('2027-03-20T23:30:00Z');

    for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
      const isDiskFull = hasChance(10);
      conditions.setState({isDiskFull, isOnline: hasChance(50)});
      now += hasChance(5) ? random.nextInteger(-5, 10) * DAY_MS : 0;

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
      const wasKilled = await app
        .runUntilKilled(
          () => runAction().then(fileStore.removeReleasedFiles),
          hasChance(25) ? random.nextInteger(0, 8) : Infinity,
        )
        .catch(error => (isDiskFull ? false : Promise.reject(error)));
      if (wasKilled) {
        app = await startKillableProcess(services);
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

    conditions.setState({isDiskFull: false});
    app = await startKillableProcess(services);
    await app.fileStore.removeReleasedFiles();
    const {referencedFiles, storedFiles} = await listFiles(app);
    expect(storedFiles).toEqual(referencedFiles);
  },
  TIMEOUT_MS,
);
