import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/ui/Badge';
import {Text} from '@/components/ui/Text';
import {formatShortDateTime, getLondonDate} from '@/shared/lib/londonTime';
import type {PlainDate} from '@/shared/lib/plainDate';
import {joinNonEmpty} from '@/shared/lib/text';
import {useNow} from '@/shared/lib/useNow';
import {TONE_ICONS} from '@/shared/ui/toneIcons';
import {getCheckBadges, getTradePlateNote} from '../model/checkBadges';
import {isCheckStale, type VehicleCheck} from '../model/vehicleCheck';

interface CheckSummaryProps {
  check: VehicleCheck;
  /** The date against which due dates are compared. */
  referenceDate: PlainDate;
}

/** The tax and MOT badges, with the time of the check. */
export function CheckSummary({
  check,
  referenceDate,
}: CheckSummaryProps): ReactElement {
  const now = useNow();
  const badges = getCheckBadges(check, referenceDate);
  const tradePlateNote = getTradePlateNote(badges);
  const isStale = isCheckStale(check, now);
  const checkedText = `Checked ${formatShortDateTime(check.checkedAt, getLondonDate(now))}`;

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        {badges.map(({subject, label, tone}) => (
          <Badge
            key={subject}
            label={label}
            tone={tone}
            icon={TONE_ICONS[tone]}
          />
        ))}
        <Text variant="caption" color={isStale ? 'warning' : 'muted'}>
          {joinNonEmpty([checkedText, isStale && 'stale'], ' · ')}
        </Text>
      </View>
      {tradePlateNote ? (
        <Text variant="caption" color="muted">
          {tradePlateNote}
        </Text>
      ) : null}
    </View>
  );
}
