import {
  createJob,
  deleteJob,
  updateJob,
} from '@/entities/job/model/jobRepository';
import {applyTransition} from '@/entities/job/model/status';
import {deleteLeg, listLegs} from '@/entities/leg/model/legRepository';
import {deletePhoto, listPhotos} from '@/entities/photo/model/photoRepository';
import {ApiError} from '@/shared/api/apiError';
import {storeImage} from '@/shared/files/imageStorage';
import {backUpToCloud} from '../../dev/node/backupDriver';
import type {Random} from '../../dev/sampleData/random';
import {buildJobDetails, insertLeg} from '../support/builders';
import {
  buildNewPhoto,
  getImageStorage,
  writeTemporaryImage,
} from '../support/images';
import type {AppProcess} from './killableProcess';
import {type LogModel, monthFormat} from './logModel';

interface ActionContext {
  app: AppProcess;
  random: Random;
  /** The action changes this to the state that it should produce. */
  model: LogModel;
  /** A job that exists. */
  jobId: string;
  now: number;
}

/** Updates the model, and returns the task that makes the same change in the app. */
type Action = (context: ActionContext) => Promise<() => Promise<unknown>>;

const NEXT_STATUSES = {
  draft: ['in_progress', 'cancelled'],
  in_progress: ['collected', 'cancelled'],
  collected: ['delivered'],
  delivered: ['collected'],
  cancelled: [],
} as const;

async function doNothing() {}

export const planJobCreation: Action = async ({app, random, model, now}) => {
  const id = random.nextString('0123456789abcdef', 16);
  const isPro = random.nextInteger(1, 10) === 1;
  const month = monthFormat.format(now);
  if (
    isPro ||
    model.creationMonths.filter(creationMonth => creationMonth === month)
      .length < 20
  ) {
    model.jobsById[id] = {
      notes: '',
      status: 'draft',
      totalPence: 0,
      photoCount: 0,
    };
    model.creationMonths = [...model.creationMonths, month].sort();
  }
  return () =>
    createJob(app.database, {id, details: buildJobDetails(), now, isPro});
};

const planJobEdit: Action = async ({app, random, model, jobId, now}) => {
  const notes = random.nextString('aZ9 \'"%;\\\n£ż', 12);
  model.jobsById[jobId].notes = notes;
  return () => updateJob(app.database, jobId, now, () => ({notes}));
};

const planTransition: Action = async ({app, random, model, jobId, now}) => {
  const nextStatus = random.pickItem(
    NEXT_STATUSES[model.jobsById[jobId].status],
  );
  if (!nextStatus) {
    return doNothing;
  }
  model.jobsById[jobId].status = nextStatus;
  return () =>
    updateJob(app.database, jobId, now, job =>
      applyTransition(job, nextStatus, now),
    );
};

const planJobDeletion: Action = async ({app, model, jobId, now}) => {
  Reflect.deleteProperty(model.jobsById, jobId);
  return () => deleteJob(app.database, jobId, now);
};

const planLegCreation: Action = async ({app, random, model, jobId}) => {
  const costPence = random.nextInteger(0, 20_000);
  model.jobsById[jobId].totalPence += costPence;
  return async () => {
    const receipt = await storeImage(
      getImageStorage(app),
      await writeTemporaryImage(app),
    );
    await insertLeg(app.database, jobId, {
      costPence,
      receiptPath: receipt.filePath,
    });
  };
};

const planLegDeletion: Action = async ({app, model, jobId}) => {
  const [leg] = await listLegs(app.database, jobId);
  if (!leg) {
    return doNothing;
  }
  model.jobsById[jobId].totalPence -= leg.costPence;
  return () => deleteLeg(app.database, leg.id);
};

const planPhotoCreation: Action = async ({app, model, jobId}) => {
  model.jobsById[jobId].photoCount += 1;
  const photo = await buildNewPhoto(app, jobId);
  return () => app.photoQueue.enqueuePhoto(photo);
};

const planPhotoDeletion: Action = async ({app, model, jobId}) => {
  const [photo] = await listPhotos(app.database, jobId);
  if (!photo) {
    return doNothing;
  }
  model.jobsById[jobId].photoCount -= 1;
  return () => deletePhoto(app.database, photo.id);
};

export const planCloudBackup: Action = async ({app}) => {
  const isOnline = await app.services.network.isConnected();
  return () =>
    backUpToCloud(app).catch(error => {
      if (isOnline || error.message !== new ApiError('offline').message) {
        throw error;
      }
    });
};

/** Creations are listed more often, so that the log grows and reaches the monthly limit. */
export const ACTIONS = [
  planJobCreation,
  planJobCreation,
  planJobCreation,
  planJobEdit,
  planTransition,
  planJobDeletion,
  planLegCreation,
  planLegCreation,
  planLegDeletion,
  planPhotoCreation,
  planPhotoCreation,
  planPhotoDeletion,
  planCloudBackup,
];
