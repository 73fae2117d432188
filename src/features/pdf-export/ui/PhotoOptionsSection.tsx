import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {formatByteCount} from '@/shared/lib/byteCount';
import {formatCount, joinNonEmpty} from '@/shared/lib/text';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import type {LogEstimate, OptionEstimate} from '../model/logEstimate';
import {PHOTO_OPTIONS, type PhotoOptionName} from '../model/photoOptions';

const OPTION_CLASS_NAME = 'rounded-2xl border-2 px-3 py-2';

interface PhotoOptionsSectionProps {
  estimate: LogEstimate;
  selectedName: PhotoOptionName | null;
  onSelect(name: PhotoOptionName): void;
}

export function PhotoOptionsSection({
  estimate,
  selectedName,
  onSelect,
}: PhotoOptionsSectionProps): ReactElement {
  const counts = [
    formatCount(estimate.jobCount, 'job'),
    formatCount(estimate.photoCount, 'photo'),
    estimate.receiptCount > 0 && formatCount(estimate.receiptCount, 'receipt'),
  ];
  return (
    <Section title="Estimated size">
      <Text color="muted">{joinNonEmpty(counts, ' · ')}</Text>
      <View role="radiogroup" aria-label="Photos" className="gap-2">
        {estimate.options.map(option => (
          <PhotoOptionRow
            key={option.name}
            option={option}
            isSelected={option.name === selectedName}
            onPress={() => onSelect(option.name)}
          />
        ))}
      </View>
    </Section>
  );
}

interface PhotoOptionRowProps {
  option: OptionEstimate;
  isSelected: boolean;
  onPress(): void;
}

function PhotoOptionRow({
  option: {name, byteCount, unavailableReason},
  isSelected,
  onPress,
}: PhotoOptionRowProps): ReactElement {
  const {label, description} = PHOTO_OPTIONS[name];
  const rowProps = {
    title: label,
    value: <Text variant="label">{formatByteCount(byteCount)}</Text>,
  };

  // Not a disabled Pressable, whose reduced opacity would make the reason hard to read.
  if (unavailableReason) {
    return (
      <View accessible className={`${OPTION_CLASS_NAME} border-page bg-page`}>
        <ListRow
          icon={CircleSlash}
          {...rowProps}
          subtitle={unavailableReason}
        />
      </View>
    );
  }
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      className={`${OPTION_CLASS_NAME} ${isSelected ? 'border-primary bg-primary-tint' : 'border-divider'}`}
      onPress={onPress}>
      <ListRow
        icon={isSelected ? CircleCheck : Circle}
        {...rowProps}
        subtitle={description}
      />
    </Pressable>
  );
}
