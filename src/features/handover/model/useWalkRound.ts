import {useState} from 'react';
import {
  listMissingShots,
  type Shot,
  SHOTS,
} from '@/entities/handover/model/photoSlots';
import {usePendingPhotos} from '@/entities/photo/model/photoQueue';
import type {RecordProps} from './useChangeHandover';

interface WalkRound {
  shot: Shot;
  missingShots: readonly Shot[];
  selectShot(shot: Shot): void;
  /** Advances to the next missing shot, or closes the screen if there is none. */
  markTaken(): 'stay' | 'close';
  markMissing(): void;
}

/** Progress is local state, because it advances before each photo is stored. */
export function useWalkRound(
  {evidence, stop}: RecordProps,
  initialShot: Shot | undefined,
): WalkRound {
  const pendingPhotos = usePendingPhotos(evidence.job.id);
  const [missingShots, setMissingShots] = useState(() =>
    listMissingShots([...evidence.photos, ...pendingPhotos], stop),
  );
  const [shot, selectShot] = useState(
    initialShot ?? missingShots[0] ?? 'front',
  );

  function markTaken(): 'stay' | 'close' {
    setMissingShots(shots => shots.filter(other => other !== shot));
    const index = SHOTS.indexOf(shot);
    const nextShot = [...SHOTS.slice(index + 1), ...SHOTS.slice(0, index)].find(
      other => missingShots.includes(other),
    );
    selectShot(nextShot ?? shot);
    return nextShot ? 'stay' : 'close';
  }

  return {
    shot,
    missingShots,
    selectShot,
    markTaken,
    // A failed retake leaves the earlier photo in place.
    markMissing: () =>
      setMissingShots(shots =>
        missingShots.includes(shot) ? [...shots, shot] : shots,
      ),
  };
}
