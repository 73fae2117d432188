import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/ui/Text';
import {
  type DateRange,
  formatDateRange,
  isInRange,
} from '@/shared/lib/dateRange';
import {formatPence} from '@/shared/lib/money';
import {formatShortDate} from '@/shared/lib/plainDate';
import {Section} from '@/shared/ui/Section';
import type {WeekBalance} from '../model/periodTotals';

const PLOT_HEIGHT = 88;
/** With more bars than this, only the first and the last have room for a label. */
const MAX_LABELED_BAR_COUNT = 6;

interface WeekChartProps {
  weeks: readonly WeekBalance[];
  /** The weeks outside it are drawn faintly. */
  period: DateRange;
}

/** A week that cost more than it earned extends below the baseline. */
export function WeekChart({weeks, period}: WeekChartProps): ReactElement {
  const balances = weeks.map(week => week.balancePence);
  const maxPence = Math.max(1, ...balances);
  const scale = PLOT_HEIGHT / (maxPence - Math.min(0, ...balances));
  const isDense = weeks.length > MAX_LABELED_BAR_COUNT;
  const labeledWeeks = isDense
    ? [...weeks.slice(0, 1), ...weeks.slice(-1)]
    : weeks;
  const description = weeks
    .map(week => `${formatDateRange(week)}: ${formatPence(week.balancePence)}`)
    .join('. ');

  function renderBar({start, balancePence}: WeekBalance): ReactElement {
    const colorClassName =
      balancePence < 0 ? 'rounded-b bg-danger' : 'rounded-t bg-primary';
    return (
      <View
        key={start}
        className={`flex-1 ${colorClassName} ${isInRange(start, period) ? '' : 'opacity-30'}`}
        style={{
          marginTop: (maxPence - Math.max(balancePence, 0)) * scale,
          height: Math.abs(balancePence) * scale,
        }}
      />
    );
  }

  return (
    <Section
      title="Left each week"
      accessory={
        <Text
          variant="caption"
          color="muted">{`Best ${formatPence(Math.max(...balances))}`}</Text>
      }>
      <View accessible role="img" aria-label={description} className="gap-1.5">
        <View
          className={`flex-row ${isDense ? 'gap-px' : 'gap-4 px-2'}`}
          style={{height: PLOT_HEIGHT}}>
          {weeks.map(renderBar)}
          <View
            className="absolute inset-x-0 h-px bg-outline"
            style={{top: maxPence * scale}}
          />
        </View>
        <View className="flex-row justify-between">
          {labeledWeeks.map(({start}) => (
            <Text
              key={start}
              variant="tab"
              color="muted"
              maxFontSizeMultiplier={1}
              className={isDense ? '' : 'flex-1 text-center'}>
              {formatShortDate(start, start)}
            </Text>
          ))}
        </View>
      </View>
    </Section>
  );
}
