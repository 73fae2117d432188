import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/ui/Text';
import {useScaledSize} from '@/components/ui/theme/useScaledSize';
import {FIELD_LABELS} from '@/entities/reading/model/formatCandidate';
import {
  findDifferingIndexes,
  type IdentifierComparison,
} from '../model/vehicleMatch';

const LABEL_WIDTH = 60;
const CHARACTER_WIDTH = 17;

/** The job's identifier above the scanned one, with the characters that differ marked. */
export function IdentifierDiff({
  candidate: {field, value},
  expected,
}: IdentifierComparison): ReactElement {
  return (
    <View role="group" aria-label={FIELD_LABELS[field]} className="gap-0.5">
      <Text variant="label">{FIELD_LABELS[field]}</Text>
      <CharacterRow label="Job" text={expected} other={value} />
      <CharacterRow label="Scanned" text={value} other={expected} />
    </View>
  );
}

interface CharacterRowProps {
  label: string;
  text: string;
  other: string;
}

function CharacterRow({label, text, other}: CharacterRowProps): ReactElement {
  const labelWidth = useScaledSize(LABEL_WIDTH);
  const textWidth = useScaledSize(CHARACTER_WIDTH * text.length);
  const differingIndexes = findDifferingIndexes(text, other);
  const positions = differingIndexes.map(index => index + 1).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${text}${positions && `, differs at ${positions}`}`}
      className="flex-row flex-wrap items-center">
      <Text variant="caption" color="muted" style={{width: labelWidth}}>
        {label}
      </Text>
      <View className="max-w-full flex-row" style={{width: textWidth}}>
        {[...text].map((character, index) => {
          const isDifferent = differingIndexes.includes(index);
          return (
            <Text
              key={index}
              variant="value"
              color={isDifferent ? 'danger' : 'foreground'}
              maxFontSizeMultiplier={1}
              className={`flex-1 py-0.5 text-center ${isDifferent ? 'bg-danger-tint underline' : 'bg-surface'}`}>
              {character}
            </Text>
          );
        })}
      </View>
    </View>
  );
}
