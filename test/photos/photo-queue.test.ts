import {existsSync, writeFileSync} from 'node:fs';
import {deleteJob} from '@/entities/job/model/jobRepository';
import {MAX_PHOTOS_PER_JOB} from '@/entities/photo/model/photo';
import {deletePhoto, listPhotos} from '@/entities/photo/model/photoRepository';
import {buildInsert} from '@/shared/db/statements';
import {insertJob, NOW} from '../support/builders';
import {dumpTables} from '../support/dumpTables';
import {buildNewPhoto, insertPhoto, listStoredImages} from '../support/images';
import {openTestLogbook} from '../support/testDevice';

async function setUpQueue() {
  const logbook = await openTestLogbook();
  const {database} = logbook;
  const {id: jobId} = await insertJob(database);
  return {
    logbook,
    jobId,
    buildPhoto: (caption = '') => buildNewPhoto(logbook, jobId, {caption}),
    enqueue: logbook.photoQueue.enqueuePhoto,
    listCaptions: async () =>
      (await listPhotos(database, jobId)).map(photo => photo.caption),
  };
}

test('concurrent photos are stored in the order that they were enqueued', async () => {
  const {buildPhoto, enqueue, listCaptions} = await setUpQueue();
  const captions = ['first', 'second', 'third', 'fourth'];
  const photos = await Promise.all(captions.map(buildPhoto));

  await Promise.all(photos.map(enqueue));

  expect(await listCaptions()).toEqual(captions);
});

test('an unreadable image does not stop the queue', async () => {
  const {buildPhoto, enqueue, listCaptions} = await setUpQueue();
  const photos = await Promise.all(['unreadable', 'readable'].map(buildPhoto));
  writeFileSync(photos[0]!.sourcePath, 'not an image');

  await Promise.allSettled(photos.map(enqueue));

  expect(await listCaptions()).toEqual(['readable']);
});

test('the source file is removed', async () => {
  const {buildPhoto, enqueue} = await setUpQueue();
  const photo = await buildPhoto();

  await enqueue(photo);

  expect(existsSync(photo.sourcePath)).toBe(false);
});

test('a full disk leaves the database unchanged', async () => {
  const {logbook, buildPhoto, enqueue} = await setUpQueue();
  const expectedTables = await dumpTables(logbook.database);
  logbook.conditions.setState({isDiskFull: true});

  await expect(enqueue(await buildPhoto())).rejects.toThrow('ENOSPC');

  expect(await dumpTables(logbook.database)).toEqual(expectedTables);
});

test('a photo of a deleted job leaves no file', async () => {
  const {logbook, jobId, buildPhoto, enqueue} = await setUpQueue();
  await deleteJob(logbook.database, jobId, NOW);

  await expect(enqueue(await buildPhoto())).rejects.toThrow('FOREIGN KEY');

  expect(listStoredImages(logbook)).toEqual([]);
});

test('a photo past the limit is rejected', async () => {
  const {logbook, jobId, buildPhoto, enqueue} = await setUpQueue();
  const photo = await insertPhoto(logbook, jobId);
  await logbook.database.write(
    Array.from({length: MAX_PHOTOS_PER_JOB - 1}, (_, index) =>
      buildInsert('photos', {...photo, id: String(index)}),
    ),
  );

  await expect(enqueue(await buildPhoto())).rejects.toThrow(
    'A job can hold 500 photos',
  );
});

test('deleting a photo removes its image and its thumbnail', async () => {
  const {logbook, jobId} = await setUpQueue();
  const photo = await insertPhoto(logbook, jobId);

  await deletePhoto(logbook.database, photo.id);
  await logbook.fileStore.removeReleasedFiles();

  expect(listStoredImages(logbook)).toEqual([]);
});
