import {getSampleImagePath} from '../../../dev/sampleData/sampleImages';
import type {Phone} from './phone';

/** Points the camera at a file of `dev/sampleData/images`, until the app restarts. */
export function showCameraSample({page}: Phone, sampleName: string) {
  return page.evaluate(
    fileName => platebookDev.setCameraSource({type: 'image', fileName}),
    sampleName,
  );
}

/** Taps the button that opens the photo library, and picks a file of `dev/sampleData/images`. */
export async function pickSampleFromLibrary(
  phone: Phone,
  buttonName: string,
  sampleName: string,
) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(buttonName);
  await (await fileChooser).setFiles(getSampleImagePath(sampleName));
}
