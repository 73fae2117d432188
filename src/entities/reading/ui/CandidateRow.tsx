import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import type {ColorToken} from '@/components/ui/theme/tokens';
import {useScaledSize} from '@/components/ui/theme/useScaledSize';
import {useSetting} from '@/entities/settings/model/settings';
import {joinNonEmpty} from '@/shared/lib/text';
import type {Candidate} from '../model/candidate';
import {
  formatCandidateAddress,
  formatCandidateValue,
} from '../model/formatCandidate';
import {ConfidenceBadge, type Expander} from './ConfidenceBadge';

/** The window width at which a VIN fits beside the row's controls, at the standard text size. */
const MIN_INLINE_WIDTH = 360;

interface CandidateRowProps {
  label: string;
  candidate: Candidate;
  isSelected: boolean;
  /** Given when the field has runners-up. */
  expander?: Expander;
  onPress(): void;
}

export function CandidateRow({
  label,
  candidate,
  isSelected,
  expander,
  onPress,
}: CandidateRowProps): ReactElement {
  const value = formatCandidateValue(candidate, useSetting('distanceUnit'));
  const address = formatCandidateAddress(candidate);

  return (
    <RowLayout
      label={joinNonEmpty([label, address], ' · ')}
      value={value}
      valueColor="foreground">
      <ConfidenceBadge
        fieldLabel={label}
        candidate={candidate}
        expander={expander}
      />
      <View
        className={`h-12 w-12 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-primary-tint'}`}>
        <Icon
          as={isSelected ? Check : Plus}
          color={isSelected ? 'on-primary' : 'primary'}
        />
      </View>
      {/* Covers the row and does not wrap it, because the expander must not be a nested control. */}
      <Pressable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={joinNonEmpty([`${label} ${value}`, address], ', ')}
        className="absolute -inset-x-2 inset-y-0 rounded-xl border-2 border-transparent active:border-primary"
        onPress={onPress}
      />
    </RowLayout>
  );
}

interface PlaceholderRowProps {
  label: string;
  placeholder: string;
}

/** Has the height of a CandidateRow. */
export function PlaceholderRow({
  label,
  placeholder,
}: PlaceholderRowProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${placeholder}`}>
      <RowLayout label={label} value={placeholder} valueColor="muted">
        <View className="h-12 w-12 rounded-full border border-dashed border-outline" />
      </RowLayout>
    </View>
  );
}

interface RowLayoutProps {
  label: string;
  value: string;
  valueColor: ColorToken;
  children: ReactNode;
}

/** The height does not depend on the text. */
function RowLayout({
  label,
  value,
  valueColor,
  children,
}: RowLayoutProps): ReactElement {
  const {width} = useWindowDimensions();
  const isInline = width >= useScaledSize(MIN_INLINE_WIDTH);
  const valueText = (
    <Text
      variant="value"
      color={valueColor}
      numberOfLines={1}
      adjustsFontSizeToFit>
      {value}
    </Text>
  );

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 py-0.5">
      <View aria-hidden className="flex-1">
        <Text variant="caption" color="muted" numberOfLines={1}>
          {label}
        </Text>
        {isInline && valueText}
      </View>
      {children}
      {!isInline && (
        <View aria-hidden className="pointer-events-none -mt-1 w-full">
          {valueText}
        </View>
      )}
    </View>
  );
}
