import sharp from 'sharp';
import type {FileSystem} from '@/shared/services/fileSystem';
import {
  type ImageProcessor,
  throwUnreadableImage,
} from '@/shared/services/imageProcessor';

export function createNodeImageProcessor(
  fileSystem: FileSystem,
): ImageProcessor {
  return {
    async convertToJpeg({sourcePath, targetPath, maxLongEdge, quality}) {
      const {data, info} = await sharp(sourcePath)
        .autoOrient()
        .resize(maxLongEdge, maxLongEdge, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .flatten({background: 'white'})
        .jpeg({quality})
        .toBuffer({resolveWithObject: true})
        .catch(throwUnreadableImage);
      await fileSystem.writeBytes(targetPath, data);
      return {width: info.width, height: info.height};
    },
  };
}
