import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import type {Candidate} from '@/entities/reading/model/candidate';
import {CandidateList} from '@/entities/reading/ui/CandidateList';
import {listFieldCandidates} from '../model/jobReading';
import type {ScannableField} from '../model/scanTarget';
import {useJobCandidates} from '../model/useJobCandidates';
import type {Scanner} from '../model/useScanner';
import {NothingFound} from './NothingFound';
import {ScanPanel} from './ScanPanel';

const BODY_HEIGHT = 136;

interface FieldPanelProps {
  scanner: Scanner;
  field: ScannableField;
}

/** Offers one field. The driver asked to scan it, so accepting always replaces its value. */
export function FieldPanel({scanner, field}: FieldPanelProps): ReactElement {
  const {reading, returnAcceptance} = useJobCandidates(
    listFieldCandidates(scanner.results.reading, field),
  );
  const bestCandidate = reading[field]?.[0];

  function acceptCandidate(candidate: Candidate): void {
    returnAcceptance({tapped: [candidate], untapped: []});
  }

  return (
    <ScanPanel
      scanner={scanner}
      title={bestCandidate && 'Tap to accept'}
      bodyHeight={BODY_HEIGHT}
      footer={
        <Button
          label="Accept"
          className="grow"
          isDisabled={!bestCandidate}
          onPress={() => bestCandidate && acceptCandidate(bestCandidate)}
        />
      }>
      {!bestCandidate && scanner.isSettled ? (
        <NothingFound scanner={scanner} />
      ) : (
        <CandidateList
          reading={reading}
          tapped={[]}
          fields={[field]}
          isSearching={scanner.isSearching}
          onPress={acceptCandidate}
        />
      )}
    </ScanPanel>
  );
}
