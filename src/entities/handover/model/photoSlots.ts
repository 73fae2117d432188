import type {Stop} from '@/entities/job/model/job';
import type {Photo} from '@/entities/photo/model/photo';
import {getKeys} from '@/shared/lib/object';
import type {Evidence} from './handover';

/** In the order of one clockwise lap of the vehicle. */
export const SHOT_LABELS = {
  front: 'Front',
  offsideFront: 'Offside front',
  offsideRear: 'Offside rear',
  rear: 'Rear',
  nearsideRear: 'Nearside rear',
  nearsideFront: 'Nearside front',
  interior: 'Interior',
  dashboard: 'Dashboard',
};

export type Shot = keyof typeof SHOT_LABELS;

export const SHOTS = getKeys(SHOT_LABELS);

/** Returns a photo's `handoverSlot`. `subject` is a Shot or the id of a damage mark. */
export function getPhotoSlot(stop: Stop, subject: string): string {
  return `${stop}/${subject}`;
}

export function filterBySlot<Item extends Pick<Photo, 'handoverSlot'>>(
  photos: readonly Item[],
  stop: Stop,
  subject: string,
): Item[] {
  const slot = getPhotoSlot(stop, subject);
  return photos.filter(photo => photo.handoverSlot === slot);
}

export function listMissingShots(
  photos: readonly Pick<Photo, 'handoverSlot'>[],
  stop: Stop,
): Shot[] {
  return SHOTS.filter(shot => filterBySlot(photos, stop, shot).length === 0);
}

/** The walk-round photos of `stop`, then the photos of its damage marks. */
export function listRecordPhotos(
  {handover, photos}: Evidence,
  stop: Stop,
): Photo[] {
  return [...SHOTS, ...handover[stop].marks.map(mark => mark.id)].flatMap(
    subject => filterBySlot(photos, stop, subject),
  );
}
