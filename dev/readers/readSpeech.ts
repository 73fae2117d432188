import type {Reading} from '@/entities/reading/model/candidate';
import {readSpokenJob} from '@/entities/reading/model/speech/job/readSpokenJob';
import {readSpokenLeg} from '@/entities/reading/model/speech/leg/readSpokenLeg';
import {readSpokenName} from '@/entities/reading/model/speech/readSpokenName';
import {appendSpokenNotes} from '@/entities/reading/model/speech/spokenNotes';
import {formatDistanceInput} from '@/shared/lib/distance';
import type {PlainDate} from '@/shared/lib/plainDate';

export interface SpeechRequest {
  target: 'name' | 'notes' | 'job' | 'leg';
  heard: string;
}

type FieldValues = Record<string, string | number>;

/** Returns the value that the app would offer first for each field. */
export function readSpeech(
  {target, heard}: SpeechRequest,
  today: PlainDate,
): FieldValues {
  switch (target) {
    case 'name': {
      const coordinatorName = readSpokenName(heard);
      return coordinatorName ? {coordinatorName} : {};
    }
    case 'notes': {
      const notes = appendSpokenNotes('', heard);
      return notes ? {notes} : {};
    }
    case 'job':
      return getBestValues(readSpokenJob(heard, today));
    case 'leg':
      return getBestValues(readSpokenLeg(heard));
  }
}

/** A distance is rounded as the leg editor's field rounds it. */
function getBestValues(reading: Reading): FieldValues {
  return Object.fromEntries(
    Object.values(reading)
      .flatMap(candidates => candidates[0] ?? [])
      .map(({field, value}) => [
        field,
        field === 'distanceMiles'
          ? Number(formatDistanceInput(value, 'mi'))
          : value,
      ]),
  );
}
