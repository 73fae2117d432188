import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {useScaledSize} from '@/components/ui/theme/useScaledSize';
import type {Job} from '@/entities/job/model/job';
import {
  STATUS_TIME_LABELS,
  type TimedStatus,
} from '@/entities/job/model/status';
import {useSetting} from '@/entities/settings/model/settings';
import {formatDistance} from '@/shared/lib/distance';
import {formatShortDateTime} from '@/shared/lib/londonTime';
import {useToday} from '@/shared/lib/useNow';
import {TimestampSheet} from '@/shared/ui/TimestampSheet';
import {useDisclosure} from '@/shared/ui/useDisclosure';
import {useCorrectStatusTime} from '../model/useCorrectStatusTime';

const MIN_STEP_WIDTH = 61;
/** Shrinks a word that is wider than its step, which would otherwise break. */
const SINGLE_LINE_PROPS = {numberOfLines: 1, adjustsFontSizeToFit: true};

interface TimelineStepProps {
  job: Job;
  status: TimedStatus;
  odometerMiles: number | null;
}

/** One status with its time. Tapping a completed step corrects the time. */
export function TimelineStep({
  job,
  status,
  odometerMiles,
}: TimelineStepProps): ReactElement {
  const saveCorrection = useCorrectStatusTime(job.id, status);
  const distanceUnit = useSetting('distanceUnit');
  const today = useToday();
  const flexBasis = useScaledSize(MIN_STEP_WIDTH);
  const sheet = useDisclosure();
  const label = STATUS_TIME_LABELS[status];
  const time = job.statusTimes[status];

  if (!time) {
    return (
      <View className="grow" style={{flexBasis}}>
        <View className="mb-1.5 h-1.5 rounded-full bg-neutral-tint" />
        <Text variant="label" color="muted" {...SINGLE_LINE_PROPS}>
          {label}
        </Text>
      </View>
    );
  }
  const timeText = formatShortDateTime(time.at, today);

  return (
    <View className="grow" style={{flexBasis}}>
      <Pressable
        aria-label={`${label} ${timeText}. Correct this time`}
        className="min-h-12"
        onPress={sheet.open}>
        <View
          className={`mb-1.5 h-1.5 rounded-full ${status === 'cancelled' ? 'bg-muted' : 'bg-success-solid'}`}
        />
        <Text variant="label" {...SINGLE_LINE_PROPS}>
          {label}
        </Text>
        <Text variant="caption" color="primary">
          {timeText}
        </Text>
        {time.isCorrected && (
          <Text variant="caption" color="muted" {...SINGLE_LINE_PROPS}>
            Corrected
          </Text>
        )}
        {odometerMiles !== null && (
          <Text variant="caption">
            {formatDistance(odometerMiles, distanceUnit)}
          </Text>
        )}
      </Pressable>
      {sheet.isOpen && (
        <TimestampSheet
          title={`Time ${label}`}
          timestamp={time.at}
          onSave={saveCorrection}
          onClose={sheet.close}
        />
      )}
    </View>
  );
}
