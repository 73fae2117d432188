import type {ReactElement} from 'react';
import type {ReadingField} from '@/entities/reading/model/candidate';
import {AcceptButtons} from '@/entities/reading/ui/AcceptButtons';
import {CandidateList} from '@/entities/reading/ui/CandidateList';
import {getKeys} from '@/shared/lib/object';
import {listJobCandidates} from '../model/jobReading';
import {useJobCandidates} from '../model/useJobCandidates';
import type {Scanner} from '../model/useScanner';
import {VEHICLE_FIELDS} from '../model/vehicleMatch';
import {NothingFound} from './NothingFound';
import {ScanPanel} from './ScanPanel';
import {SwapStopsButton} from './SwapStopsButton';

interface Layout {
  /** These rows are shown before they have a value. Any others are appended below them. */
  fields: readonly ReadingField[];
  bodyHeight: number;
}

const WINDSCREEN_LAYOUT: Layout = {fields: VEHICLE_FIELDS, bodyHeight: 136};
const DOCUMENT_LAYOUT: Layout = {
  fields: [
    ...VEHICLE_FIELDS,
    'pickupPostcode',
    'dropoffPostcode',
    'jobNumber',
    'authCode',
  ],
  bodyHeight: 344,
};

/** Offers every field of a job. */
export function JobPanel({scanner}: {scanner: Scanner}): ReactElement {
  const {
    reading,
    tapped,
    untapped,
    toggleCandidate,
    swapStops,
    returnAcceptance,
  } = useJobCandidates(listJobCandidates(scanner.results.reading));
  const layout =
    scanner.mode === 'windscreen' ? WINDSCREEN_LAYOUT : DOCUMENT_LAYOUT;
  const fields = new Set([
    ...layout.fields,
    ...getKeys(reading),
    ...tapped.map(({field}) => field),
  ]);
  const isEmpty = tapped.length + untapped.length === 0;

  return (
    <ScanPanel
      scanner={scanner}
      title={isEmpty ? undefined : 'Tap to accept'}
      accessory={<SwapStopsButton reading={reading} onPress={swapStops} />}
      bodyHeight={layout.bodyHeight}
      footer={
        <AcceptButtons
          tapped={tapped}
          untapped={untapped}
          onAccept={returnAcceptance}
        />
      }>
      {isEmpty && scanner.isSettled ? (
        <NothingFound scanner={scanner} />
      ) : (
        <CandidateList
          reading={reading}
          tapped={tapped}
          fields={[...fields]}
          isSearching={scanner.isSearching}
          onPress={toggleCandidate}
        />
      )}
    </ScanPanel>
  );
}
