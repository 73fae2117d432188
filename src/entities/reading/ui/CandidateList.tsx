import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {getKeys} from '@/shared/lib/object';
import type {Candidate, Reading, ReadingField} from '../model/candidate';
import {FIELD_LABELS} from '../model/formatCandidate';
import {CandidateRow, PlaceholderRow} from './CandidateRow';

interface CandidateListProps {
  reading: Reading;
  tapped: readonly Candidate[];
  /** Fixes the rows, so that none moves as `reading` changes. Defaults to the fields that have a candidate. */
  fields?: readonly ReadingField[];
  /** True while a row of `fields` that has no candidate is still expected to get one. */
  isSearching?: boolean;
  onPress(candidate: Candidate): void;
}

/** One row per field, with its tapped or best candidate. A row expands to show the runners-up. */
export function CandidateList({
  reading,
  tapped,
  fields = getKeys(FIELD_LABELS).filter(
    field =>
      reading[field] || tapped.some(candidate => candidate.field === field),
  ),
  isSearching = false,
  onPress,
}: CandidateListProps): ReactElement {
  return (
    <View>
      {fields.map(field => (
        <FieldCandidates
          key={field}
          label={FIELD_LABELS[field]}
          candidates={reading[field] ?? []}
          tappedCandidate={tapped.find(candidate => candidate.field === field)}
          placeholder={isSearching ? 'Looking…' : 'Not found'}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

interface FieldCandidatesProps {
  label: string;
  candidates: readonly Candidate[];
  tappedCandidate: Candidate | undefined;
  placeholder: string;
  onPress(candidate: Candidate): void;
}

function FieldCandidates({
  label,
  candidates,
  tappedCandidate,
  placeholder,
  onPress,
}: FieldCandidatesProps): ReactElement {
  // A copy taken on expanding, so that later readings do not reorder the open list.
  const [snapshot, setSnapshot] = useState<readonly Candidate[] | null>(null);
  const isExpanded = snapshot !== null;
  const listedCandidates = snapshot ?? candidates;
  const mainCandidate = tappedCandidate ?? listedCandidates[0];

  if (!mainCandidate) {
    return <PlaceholderRow label={label} placeholder={placeholder} />;
  }
  const runnersUp = listedCandidates.filter(
    ({value}) => value !== mainCandidate.value,
  );

  function selectCandidate(candidate: Candidate): void {
    setSnapshot(null);
    onPress(candidate);
  }

  const expander = {
    isExpanded,
    toggle: () => setSnapshot(isExpanded ? null : candidates),
  };

  return (
    <>
      <CandidateRow
        label={label}
        candidate={mainCandidate}
        isSelected={tappedCandidate !== undefined}
        expander={runnersUp.length > 0 ? expander : undefined}
        onPress={() => selectCandidate(mainCandidate)}
      />
      {isExpanded && (
        <View className="border-l-2 border-divider pl-3">
          {runnersUp.map(candidate => (
            <CandidateRow
              key={candidate.value}
              label="Or"
              candidate={candidate}
              isSelected={false}
              onPress={() => selectCandidate(candidate)}
            />
          ))}
        </View>
      )}
    </>
  );
}
