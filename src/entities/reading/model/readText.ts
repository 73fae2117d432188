import type {PlainDate} from '@/shared/lib/plainDate';
import type {Reading} from './candidate';
import {readJob} from './job/readJob';
import {layOutText} from './layout/layOutText';

/** Returns ranked candidates for the job in an e-mail or a message. Throws a UserFacingError past the size limit. */
export function readText(text: string, today: PlainDate): Reading {
  return readJob(layOutText(text), {today, isRecognized: false});
}
