import {dedupeBy} from '@/shared/lib/array';
import {
  type Candidate,
  MAX_CANDIDATE_COUNT,
  type Reading,
  type ReadingField,
} from '../candidate';

/** One occurrence of a value in a transcript. */
export interface Mention {
  candidate: Candidate;
  /** No label or unit was spoken, so it ranks below a mention that has one. */
  isImplicit?: boolean;
  /** It replaces the earlier mentions of its field. */
  isCorrection?: boolean;
}

/** `mentions` is in spoken order. */
export function rankMentions(mentions: readonly Mention[]): Reading {
  const mentionsByField = new Map<ReadingField, Mention[]>();
  for (const mention of mentions) {
    const {field} = mention.candidate;
    const fieldMentions = mentionsByField.get(field);
    if (fieldMentions && !mention.isCorrection) {
      fieldMentions.push(mention);
    } else {
      mentionsByField.set(field, [mention]);
    }
  }
  return Object.fromEntries(
    [...mentionsByField].map(([field, fieldMentions]) => [
      field,
      rankCandidates(fieldMentions),
    ]),
  );
}

function rankCandidates(mentions: readonly Mention[]): Candidate[] {
  const candidates = [
    ...mentions.filter(({isImplicit}) => !isImplicit),
    ...mentions.filter(({isImplicit}) => isImplicit),
  ].map(({candidate}) => candidate);
  return dedupeBy(candidates, ({value}) => String(value)).slice(
    0,
    MAX_CANDIDATE_COUNT,
  );
}
