import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/ui/Text';
import {useScaledSize} from '@/components/ui/theme/useScaledSize';
import type {JobSummary} from '@/entities/job/model/jobSummary';
import {Plate} from '@/entities/vehicle/ui/Plate';
import {formatOptionalPence} from '@/shared/lib/money';
import {formatShortDate, type PlainDate} from '@/shared/lib/plainDate';

const MIN_TEXT_WIDTH = 130;

interface JobPayRowProps {
  job: JobSummary;
  /** The job's year is shown only if it differs from this date's. */
  referenceDate: PlainDate;
  /** By default, what the job earns. */
  title?: string;
  trailing?: ReactNode;
}

export function JobPayRow({
  job,
  referenceDate,
  title,
  trailing,
}: JobPayRowProps): ReactElement {
  const flexBasis = useScaledSize(MIN_TEXT_WIDTH);
  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1">
      <Plate vehicle={job} size="small" />
      <View className="shrink grow" style={{flexBasis}}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="heading" className="shrink">
            {title || formatOptionalPence(job.earnedPence) || 'No fee logged'}
          </Text>
          {trailing}
        </View>
        <Text
          variant="caption"
          color="muted">{`${job.jobNumber} · ${formatShortDate(job.workDate, referenceDate)}`}</Text>
      </View>
    </View>
  );
}
