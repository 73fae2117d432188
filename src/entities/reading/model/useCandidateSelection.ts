import {useState} from 'react';
import {getKeys} from '@/shared/lib/object';
import type {Acceptance} from './acceptance';
import type {Candidate, Reading} from './candidate';

export interface CandidateSelection extends Acceptance {
  /** Selects `candidate` in place of any other of its field, or deselects it. */
  toggleCandidate(candidate: Candidate): void;
  setTapped(candidates: Candidate[]): void;
}

/** A tapped candidate stays selected when `reading` changes. `untapped` has the best of each other field. */
export function useCandidateSelection(reading: Reading): CandidateSelection {
  const [tapped, setTapped] = useState<Candidate[]>([]);
  const untapped = getKeys(reading)
    .filter(field => !tapped.some(candidate => candidate.field === field))
    .flatMap(field => reading[field]?.[0] ?? []);

  function toggleCandidate(candidate: Candidate): void {
    const isSelected = tapped.some(
      ({field, value}) =>
        field === candidate.field && value === candidate.value,
    );
    const others = tapped.filter(({field}) => field !== candidate.field);
    setTapped(isSelected ? others : [...others, candidate]);
  }

  return {tapped, untapped, toggleCandidate, setTapped};
}
