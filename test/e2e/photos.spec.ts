import {
  createImage,
  createOrientedImage,
  EXIF_ORIENTATIONS,
  readQuadrants,
  UPRIGHT_QUADRANTS,
} from '../support/images';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {
  getPhotoTiles,
  listPhotoPaths,
  pauseImageProcessor,
  pickImages,
  takePhotos,
} from './support/photos';
import {expectAccessibleScreen} from './support/screenAudit';

/** In a sample log of three jobs, J1001 is collected and J1002 is in progress. */
async function openSampleJob(phone: Phone, photosPerJob = 0) {
  await phone.launchWithSampleLog({jobCount: 3, photosPerJob});
  await phone.openJob('J1002');
}

async function openCamera(phone: Phone) {
  await openSampleJob(phone);
  await phone.tapButton('Add photos');
}

async function openPhotoEditor(phone: Phone) {
  await openSampleJob(phone, 1);
  await getPhotoTiles(phone.app).click();
  await phone.tapButton('Edit photo');
}

test('each tap stores one photo in the selected category, which starts from the status', async ({
  phone,
}) => {
  await openCamera(phone);

  await takePhotos(phone, 3);
  await phone.chooseOption('Damage');
  await takePhotos(phone, 2);
  await phone.expectScreen('5 Photos');
  await expectAccessibleScreen(phone, 'photo-capture');
  await phone.tapButton('Done');

  await expect(phone.getSection('Photos')).toContainText('Pickup 3 · Damage 2');
});

test('the shutter does not wait for storage, and leaving the camera loses nothing', async ({
  phone,
}) => {
  await openCamera(phone);
  const resumeImageProcessor = await pauseImageProcessor(phone);

  await takePhotos(phone, 3);
  await phone.tapButton('Done');
  await expect(phone.getSection('Photos')).toContainText('Saving 3 photos');
  await resumeImageProcessor();

  await expect(phone.getSection('Photos')).toContainText('Pickup 3');
});

test('library images in all eight EXIF orientations are stored upright', async ({
  phone,
}) => {
  await openCamera(phone);

  await pickImages(
    phone,
    await Promise.all(
      EXIF_ORIENTATIONS.map(orientation =>
        createOrientedImage(orientation).toBuffer(),
      ),
    ),
  );

  await expect(phone.getSection('Photos')).toContainText('Pickup 8');
  for (const path of await listPhotoPaths(phone)) {
    const base64 = await phone.page.evaluate(
      filePath => platebookDev.runtime.services.fileSystem.readBase64(filePath),
      path,
    );
    expect(await readQuadrants(Buffer.from(base64, 'base64'))).toEqual(
      UPRIGHT_QUADRANTS,
    );
  }
});

test('an unreadable image is reported, and the others are stored', async ({
  phone,
}) => {
  await openCamera(phone);

  await pickImages(phone, [
    Buffer.from('not an image'),
    await createImage().toBuffer(),
  ]);

  await expect(phone.getText('That picture could not be opened')).toBeVisible();
  await expect(phone.getSection('Photos')).toContainText('Pickup 1');
});

test('a full disk is reported, and stores nothing', async ({phone}) => {
  await openCamera(phone);
  await phone.setConditions({isDiskFull: true});

  await takePhotos(phone, 1);

  await expect(phone.getText('storage is full')).toBeVisible();
  expect(await listPhotoPaths(phone)).toEqual([]);
});

test('without camera permission, a library image can be added and is marked as one', async ({
  phone,
}) => {
  await openSampleJob(phone);
  await phone.setConditions({isCameraAllowed: false});
  await phone.tapButton('Add photos');
  await phone.expectScreen('Camera permission needed');
  await expectAccessibleScreen(phone, 'photo-capture-denied');

  await pickImages(phone, [
    await createImage()
      .withExif({IFD2: {DateTimeOriginal: '2027:01:19 16:45:00'}})
      .toBuffer(),
  ]);
  await getPhotoTiles(phone.app).click();

  await expect(
    phone.getText('From library, taken 19 Jan 2027, 16:45'),
  ).toBeVisible();
});

test('the grid groups photos by category, and opens the viewer at the tapped one', async ({
  phone,
}) => {
  await openSampleJob(phone, 10);
  await expectAccessibleScreen(phone, 'job-photos');

  await phone.tapButton('See all: 10 photos');
  await expect(phone.app.getByRole('heading')).toHaveText([
    'J1002 Photos',
    'Vehicle',
    'Pickup',
    'Drop-off',
    'Damage',
  ]);
  await expectAccessibleScreen(phone, 'photo-grid');
  await phone
    .getButton(/^Drop-off photo/)
    .first()
    .click();

  await phone.expectScreen('Drop-off · 7 of 10');
  await expectAccessibleScreen(phone, 'photo-viewer');
});

test('a dictated caption and a new category are saved', async ({phone}) => {
  await openPhotoEditor(phone);
  await phone.setConditions({spokenPhrase: 'kerbed alloy'});

  await phone.fillFields({Caption: ''});
  await phone.tapButton('Dictate caption');
  await expect(phone.getField('Caption')).toHaveValue(/^Kerbed alloy/);
  await phone.chooseOption('Damage');
  await expectAccessibleScreen(phone, 'photo-editor');
  await phone.tapButton('Save');

  await expect(phone.getButton(/^Damage photo, Kerbed alloy/)).toBeVisible();
});

test('the camera resumes after the latest photo is captioned', async ({
  phone,
}) => {
  await openCamera(phone);
  await takePhotos(phone, 1);

  await phone.tapButton('Caption the latest photo');
  await phone.submitForm({Caption: 'Roof'});
  await takePhotos(phone, 1);

  await phone.expectScreen('2 Photos');
});

test('a caption over the limit is rejected', async ({phone}) => {
  await openPhotoEditor(phone);

  await phone.submitForm({Caption: 'a'.repeat(1001)});

  await expect(phone.getText('the limit is 1,000')).toBeVisible();
});

test('a photo is deleted after confirmation', async ({phone}) => {
  await openPhotoEditor(phone);

  await phone.tapButton('Delete photo');
  await phone.tapButton('Delete');

  await phone.expectScreen('J1002');
  await expect(getPhotoTiles(phone.app)).toHaveCount(0);
});

test('a missing file is shown as missing', async ({phone}) => {
  await phone.launchWithSampleLog({jobCount: 2, photosPerJob: 1});
  const [path] = await listPhotoPaths(phone);
  await phone.page.evaluate(
    filePath => platebookDev.runtime.services.fileSystem.removePath(filePath),
    path!,
  );

  await phone.openJob('J1001');
  await expect(getPhotoTiles(phone.app)).toHaveText('Missing');
  await getPhotoTiles(phone.app).click();

  await expect(phone.getText('This picture is missing')).toBeVisible();
});
