import {PhotoRecognizer} from 'react-native-vision-camera-ocr-plus';
import type {TextRecognizer} from '@/shared/services/textRecognizer';

export const deviceTextRecognizer: TextRecognizer = {
  async recognizeLines(imagePath) {
    // A path and not a URI, because the library does not percent-decode.
    const {blocks} = await PhotoRecognizer({uri: imagePath});
    return blocks
      .flatMap(block => block.lines)
      .map(({lineText, lineFrame}) => ({
        text: lineText,
        // On Android, the frame's own `x` and `y` are miscalculated.
        x: lineFrame.boundingCenterX - lineFrame.width / 2,
        y: lineFrame.boundingCenterY - lineFrame.height / 2,
        width: lineFrame.width,
        height: lineFrame.height,
      }));
  },
};
