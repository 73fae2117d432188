import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useSavedLocations} from '@/entities/address/model/useSavedLocations';
import type {Acceptance} from '@/entities/reading/model/acceptance';
import type {Candidate, Reading} from '@/entities/reading/model/candidate';
import {matchSavedLocation} from '@/entities/reading/model/matchSavedLocation';
import {useCandidateSelection} from '@/entities/reading/model/useCandidateSelection';
import type {ScreenProps} from '@/shared/lib/navigation';
import {groupByField, swapStop} from './jobReading';

export interface JobCandidates extends Acceptance {
  reading: Reading;
  toggleCandidate(candidate: Candidate): void;
  swapStops(): void;
  /** Closes the screen and returns `acceptance` to the job form. */
  returnAcceptance(acceptance: Acceptance): void;
}

/** The driver's selection among `candidates`. Tapped ones reach the job form however the screen closes. */
export function useJobCandidates(
  candidates: readonly Candidate[],
): JobCandidates {
  const navigation = useNavigation<ScreenProps<'Scanner'>['navigation']>();
  const {data: locations = []} = useSavedLocations();
  const [isSwapped, setIsSwapped] = useState(false);
  const reading = groupByField(
    (isSwapped ? candidates.map(swapStop) : candidates).map(candidate =>
      matchSavedLocation(candidate, locations),
    ),
  );
  const {tapped, untapped, toggleCandidate, setTapped} =
    useCandidateSelection(reading);

  function returnAcceptance(acceptance: Acceptance): void {
    navigation.popTo('JobForm', {acceptance}, {merge: true});
  }

  usePreventRemove(tapped.length > 0, ({data: {action}}) => {
    if (action.type === 'POP_TO') {
      navigation.dispatch(action);
    } else {
      returnAcceptance({tapped, untapped: []});
    }
  });

  function swapStops(): void {
    setIsSwapped(!isSwapped);
    setTapped(tapped.map(swapStop));
  }

  return {
    reading,
    tapped,
    untapped,
    toggleCandidate,
    swapStops,
    returnAcceptance,
  };
}
