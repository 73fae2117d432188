import {describePhotoTime} from '@/entities/photo/model/photo';
import {insertJob} from '../support/builders';
import {createImage, insertPhoto, writeTemporaryImage} from '../support/images';
import {openTestLogbook} from '../support/testDevice';

const IMPORT_TIME_TEXT = 'From library, added 20 Jan 2027, 10:00';

async function describeImportedPhoto(
  source: 'camera' | 'library',
  tags: Record<string, string>,
) {
  const logbook = await openTestLogbook();
  const job = await insertJob(logbook.database);
  const sourcePath = await writeTemporaryImage(
    logbook,
    createImage().withExif({IFD2: tags}),
  );
  return describePhotoTime(
    await insertPhoto(logbook, job.id, {source, sourcePath}),
  );
}

test('a camera photo has the time of the shutter press', async () => {
  expect(
    await describeImportedPhoto('camera', {
      DateTimeOriginal: '2026:07:04 09:30:15',
    }),
  ).toBe('20 Jan 2027, 10:00');
});

test('the EXIF time of a library image is London time by default', async () => {
  expect(
    await describeImportedPhoto('library', {
      DateTimeOriginal: '2026:07:04 09:30:15',
    }),
  ).toBe('From library, taken 4 Jul 2026, 09:30');
});

test('the EXIF UTC offset of a library image is applied', async () => {
  expect(
    await describeImportedPhoto('library', {
      DateTimeOriginal: '2026:07:04 09:30:15',
      OffsetTimeOriginal: '+02:00',
    }),
  ).toBe('From library, taken 4 Jul 2026, 08:30');
});

test('a library image without an EXIF time has its import time', async () => {
  expect(await describeImportedPhoto('library', {})).toBe(IMPORT_TIME_TEXT);
});

test.each(['0000:00:00 00:00:00', '2026:13:45 09:30:15', 'yesterday'])(
  'the invalid EXIF time "%s" is ignored',
  async dateTime => {
    expect(
      await describeImportedPhoto('library', {DateTimeOriginal: dateTime}),
    ).toBe(IMPORT_TIME_TEXT);
  },
);
