import {Platform} from 'react-native';
import {Images} from 'react-native-nitro-image';
import {createBitmapImageProcessor} from '@/shared/images/bitmapImageProcessor';
import {deviceFileSystem} from './deviceFileSystem';

export const deviceImageProcessor = createBitmapImageProcessor(
  {
    appliesExifOrientation: Platform.OS === 'ios',
    decodeFile: path => Images.loadFromFileAsync(path),
  },
  deviceFileSystem,
);
