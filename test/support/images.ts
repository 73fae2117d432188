import {randomUUID} from 'node:crypto';
import {readdirSync} from 'node:fs';
import sharp, {type Sharp} from 'sharp';
import {addPhoto, type NewPhoto} from '@/entities/photo/model/addPhoto';
import type {Database} from '@/shared/db/database';
import type {FileStore} from '@/shared/files/fileStore';
import type {ImageStorage} from '@/shared/files/imageStorage';
import type {Services} from '@/shared/services/services';
import {NOW} from './builders';

interface TestLogbook {
  database: Database;
  fileStore: FileStore;
  services: Services;
}

/** Top left, top right, bottom left and bottom right. */
export const UPRIGHT_QUADRANTS = ['#f00', '#0f0', '#00f', '#fff'];

export const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

/** By orientation, the upright quadrant that each stored quadrant holds, as EXIF defines it. */
const STORED_QUADRANT_INDEXES: Record<number, number[]> = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [1, 3, 0, 2],
  7: [3, 1, 2, 0],
  8: [2, 0, 3, 1],
};

export function createImage(
  width = 80,
  height = 40,
  colors = UPRIGHT_QUADRANTS,
) {
  const quadrants = colors.map(
    (color, index) =>
      `<rect x="${(index % 2) * 50}%" y="${Math.floor(index / 2) * 50}%" width="50%" height="50%" fill="${color}"/>`,
  );
  return sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}">${quadrants.join('')}</svg>`,
    ),
  ).jpeg();
}

/** An image that is 80 by 40 pixels with UPRIGHT_QUADRANTS once `orientation` has been applied. */
export function createOrientedImage(orientation: number) {
  const colors = STORED_QUADRANT_INDEXES[orientation]!.map(
    index => UPRIGHT_QUADRANTS[index]!,
  );
  const [width, height] = orientation > 4 ? [40, 80] : [80, 40];
  return createImage(width, height, colors).withMetadata({orientation});
}

/** Reads the stored pixels, ignoring any orientation tag. */
export async function readQuadrants(input: string | Buffer) {
  const {data, info} = await sharp(input)
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height, channels} = info;
  return [0.25, 0.75].flatMap(y =>
    [0.25, 0.75].map(x => {
      const offset =
        (Math.floor(y * height) * width + Math.floor(x * width)) * channels;
      const digits = [...data.subarray(offset, offset + 3)].map(value =>
        value > 127 ? 'f' : '0',
      );
      return `#${digits.join('')}`;
    }),
  );
}

export function getImageStorage({
  fileStore,
  services,
}: TestLogbook): ImageStorage {
  return {...services, fileStore};
}

export async function writeTemporaryImage(
  {fileStore}: TestLogbook,
  image: Sharp = createImage(),
) {
  const path = fileStore.createTemporaryPath('jpg');
  await image.toFile(path);
  return path;
}

/** The names of the stored images and their thumbnails. */
export function listStoredImages({services}: TestLogbook) {
  return readdirSync(services.fileSystem.dataDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).filter(name => name.endsWith('.jpg'));
}

export async function buildNewPhoto(
  logbook: TestLogbook,
  jobId: string,
  overrides: Partial<NewPhoto> = {},
): Promise<NewPhoto> {
  return {
    id: randomUUID(),
    jobId,
    category: 'pickup',
    caption: '',
    source: 'camera',
    createdAt: NOW,
    handoverSlot: null,
    sourcePath: await writeTemporaryImage(logbook),
    ...overrides,
  };
}

export async function insertPhoto(
  logbook: TestLogbook,
  jobId: string,
  overrides: Partial<NewPhoto> = {},
) {
  return addPhoto(
    logbook.database,
    getImageStorage(logbook),
    await buildNewPhoto(logbook, jobId, overrides),
  );
}
