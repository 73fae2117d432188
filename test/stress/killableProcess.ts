import {openLogbook} from '@/app/startup/openLogbook';
import type {Services} from '@/shared/services/services';

/** One run of the app, which can be killed immediately before or after any write. */
export async function startKillableProcess(deviceServices: Services) {
  let remainingStepCount = Infinity;
  let notifyKilled = () => {};

  /** After the kill, no step settles, so neither `catch` nor `finally` blocks get to clean up. */
  function passKillPoint() {
    remainingStepCount -= 1;
    if (remainingStepCount >= 0) {
      return Promise.resolve();
    }
    notifyKilled();
    return new Promise(() => {});
  }

  function addKillPoints(write) {
    return async (...args) => {
      await passKillPoint();
      const result = await write(...args);
      await passKillPoint();
      return result;
    };
  }

  const {
    backupApi,
    fileSystem,
    imageProcessor,
    keyValueStore,
    secretStore,
    sqlDriver,
  } = deviceServices;
  const services: Services = {
    ...deviceServices,
    backupApi: {
      ...backupApi,
      putHead: addKillPoints(backupApi.putHead),
      putPart: addKillPoints(backupApi.putPart),
    },
    fileSystem: {
      ...fileSystem,
      removePath: addKillPoints(fileSystem.removePath),
      moveFile: addKillPoints(fileSystem.moveFile),
    },
    imageProcessor: {
      ...imageProcessor,
      convertToJpeg: addKillPoints(imageProcessor.convertToJpeg),
    },
    keyValueStore: {
      ...keyValueStore,
      setItem: addKillPoints(keyValueStore.setItem),
    },
    secretStore: {...secretStore, setItem: addKillPoints(secretStore.setItem)},
    sqlDriver: {
      async openConnection(name) {
        const connection = await sqlDriver.openConnection(name);
        return {
          ...connection,
          executeBatch: addKillPoints(connection.executeBatch),
        };
      },
    },
  };

  /** Resolves to whether the process was killed before `task` finished. */
  async function runUntilKilled(
    task: () => Promise<unknown>,
    stepCount: number,
  ) {
    remainingStepCount = stepCount;
    const killed = new Promise<boolean>(resolve => {
      notifyKilled = () => resolve(true);
    });
    return Promise.race([killed, task().then(() => false)]);
  }

  return {...(await openLogbook(services)), services, runUntilKilled};
}

export type AppProcess = Awaited<ReturnType<typeof startKillableProcess>>;
