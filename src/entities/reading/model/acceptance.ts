import {type Candidate, HIGH_CONFIDENCE} from './candidate';

/** What the driver accepted from a scan or a dictation. It has at most one candidate per field. */
export interface Acceptance {
  /** Chosen one by one. Each replaces its field's value. */
  tapped: Candidate[];
  /** Taken by Accept all. None overwrites the driver's input. */
  untapped: Candidate[];
}

export function isDoubtful({confidence}: Candidate): boolean {
  return confidence !== undefined && confidence < HIGH_CONFIDENCE;
}
