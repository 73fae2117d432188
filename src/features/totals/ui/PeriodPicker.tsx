import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import {isInRange} from '@/shared/lib/dateRange';
import {addDays} from '@/shared/lib/plainDate';
import {useToday} from '@/shared/lib/useNow';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {LiveRegion} from '@/shared/ui/LiveRegion';
import {
  formatPeriod,
  getPeriod,
  type Period,
  PERIOD_UNIT_LABELS,
} from '../model/period';

interface PeriodPickerProps {
  period: Period;
  onChange(period: Period): void;
}

export function PeriodPicker({
  period,
  onChange,
}: PeriodPickerProps): ReactElement {
  const today = useToday();
  const anchorDate = isInRange(today, period) ? today : period.start;
  return (
    <View className="-my-1 items-center">
      <ChoiceChips
        label="Period"
        optionLabels={PERIOD_UNIT_LABELS}
        value={period.unit}
        onChange={unit => onChange(getPeriod(unit, anchorDate))}
      />
      <View className="flex-row items-center self-stretch">
        <IconButton
          icon={ChevronLeft}
          label="Previous period"
          onPress={() =>
            onChange(getPeriod(period.unit, addDays(period.start, -1)))
          }
        />
        <LiveRegion message={formatPeriod(period)} className="flex-1">
          <Text variant="value" className="text-center">
            {formatPeriod(period)}
          </Text>
        </LiveRegion>
        <IconButton
          icon={ChevronRight}
          label="Next period"
          onPress={() =>
            onChange(getPeriod(period.unit, addDays(period.end, 1)))
          }
        />
      </View>
    </View>
  );
}
