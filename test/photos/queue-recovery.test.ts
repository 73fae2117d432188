import {openLogbook} from '@/app/startup/openLogbook';
import {MAX_RETRY_COUNT} from '@/entities/photo/model/photoQueue';
import {listPhotos} from '@/entities/photo/model/photoRepository';
import type {Services} from '@/shared/services/services';
import {hideToast, useToastStore} from '@/shared/ui/toast';
import {startKillableProcess} from '../stress/killableProcess';
import {insertJob} from '../support/builders';
import {buildNewPhoto, listStoredImages} from '../support/images';
import {openTestLogbook} from '../support/testDevice';

/** Before and after writing the journal entry, and before moving the original. */
const JOURNAL_KILL_POINT_COUNT = 3;

beforeEach(hideToast);

/** Starts a process that never gets past its first image conversion. */
async function startCrashingProcess(services: Services) {
  const imageProcessor = {...services.imageProcessor};
  const crashed = new Promise(resolve => {
    imageProcessor.convertToJpeg = () => new Promise(() => resolve(null));
  });
  return {...(await openLogbook({...services, imageProcessor})), crashed};
}

async function restartAndDrainQueue(services: Services) {
  const {photoQueue, fileStore} = await openLogbook(services);
  await photoQueue.waitForPendingPhotos();
  await fileStore.removeReleasedFiles();
}

async function crashWithPendingPhotos(captions: string[]) {
  const logbook = await openTestLogbook();
  const {id: jobId} = await insertJob(logbook.database);
  const {photoQueue, crashed} = await startCrashingProcess(logbook.services);
  const moveFile = jest.spyOn(logbook.services.fileSystem, 'moveFile');
  const photos = await Promise.all(
    captions.map(caption => buildNewPhoto(logbook, jobId, {caption})),
  );
  photos.forEach(photoQueue.enqueuePhoto);
  await crashed;
  await Promise.all(moveFile.mock.results.map(({value}) => value));

  const listCaptions = async () =>
    (await listPhotos(logbook.database, jobId)).map(photo => photo.caption);
  return {...logbook, listCaptions};
}

test('photos that were pending at a kill are stored in order after a restart', async () => {
  const captions = ['first', 'second', 'third'];
  const {services, listCaptions} = await crashWithPendingPhotos(captions);

  await restartAndDrainQueue(services);

  expect(await listCaptions()).toEqual(captions);
});

test('a kill at any step after journaling leaves one photo and no other file', async () => {
  let wasKilled = true;
  for (let stepCount = JOURNAL_KILL_POINT_COUNT; wasKilled; stepCount++) {
    const {database, services} = await openTestLogbook();
    const job = await insertJob(database);
    const app = await startKillableProcess(services);
    const photo = await buildNewPhoto(app, job.id);

    wasKilled = await app.runUntilKilled(
      () => app.photoQueue.enqueuePhoto(photo),
      stepCount,
    );
    await restartAndDrainQueue(services);

    const photos = await listPhotos(database, job.id);
    expect(photos.map(({id}) => id)).toEqual([photo.id]);
    expect(listStoredImages(app).sort()).toEqual([
      `files/${photos[0]!.filePath}`,
      `thumbnails/${photos[0]!.filePath}`,
    ]);
    expect(useToastStore.getState().toast).toBeNull();
  }
});

test('a photo that crashes every launch is reported and skipped', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const {services, listCaptions} = await crashWithPendingPhotos([
    'crashing',
    'readable',
  ]);
  for (let retryIndex = 0; retryIndex < MAX_RETRY_COUNT; retryIndex++) {
    const {crashed} = await startCrashingProcess(services);
    await crashed;
  }

  await restartAndDrainQueue(services);

  expect(await listCaptions()).toEqual(['readable']);
  expect(useToastStore.getState().toast?.message).toContain(
    'could not be saved',
  );
});
