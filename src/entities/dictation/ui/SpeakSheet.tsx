import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import type {Acceptance} from '@/entities/reading/model/acceptance';
import type {ReadingField} from '@/entities/reading/model/candidate';
import {useCandidateSelection} from '@/entities/reading/model/useCandidateSelection';
import {AcceptButtons} from '@/entities/reading/ui/AcceptButtons';
import {CandidateList} from '@/entities/reading/ui/CandidateList';
import {getKeys} from '@/shared/lib/object';
import {Sheet} from '@/shared/ui/Sheet';
import type {SpokenReading} from '../model/useSpokenReading';
import {DictationHint} from './DictationHint';
import {TranscriptPanel} from './TranscriptPanel';

export interface SpeakSheetProps {
  title: string;
  /** A phrase to imitate, shown until the first word is heard. */
  example: string;
  /** The fields that have a row from the start. */
  mainFields: readonly ReadingField[];
  spokenReading: SpokenReading;
  /** Also called on dismissal, with only the tapped candidates. */
  onAccept(acceptance: Acceptance): void;
}

export function SpeakSheet({
  title,
  example,
  mainFields,
  spokenReading,
  onAccept,
}: SpeakSheetProps): ReactElement {
  const {dictation, reading} = spokenReading;
  const {tapped, untapped, toggleCandidate} = useCandidateSelection(reading);
  const heardFields = getKeys(reading);
  const hasFailed = dictation.errorCode !== null && heardFields.length === 0;

  function acceptTapped(): void {
    onAccept({tapped, untapped: []});
  }

  return (
    <Sheet
      title={title}
      onClose={acceptTapped}
      footer={
        hasFailed ? (
          <Button
            label="Type instead"
            className="grow"
            onPress={acceptTapped}
          />
        ) : (
          <AcceptButtons
            tapped={tapped}
            untapped={untapped}
            onAccept={onAccept}
          />
        )
      }>
      <DictationHint dictation={dictation} />
      <TranscriptPanel spokenReading={spokenReading} example={example} />
      {!hasFailed && (
        <CandidateList
          reading={reading}
          tapped={tapped}
          fields={[...new Set([...mainFields, ...heardFields])]}
          isSearching={dictation.status !== 'idle'}
          onPress={toggleCandidate}
        />
      )}
    </Sheet>
  );
}
