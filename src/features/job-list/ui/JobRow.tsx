import {useNavigation} from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/ui/Badge';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {type Address, getShortAddress} from '@/entities/address/model/address';
import {
  getCheckReferenceDate,
  getWorkDate,
  type Job,
} from '@/entities/job/model/job';
import {JobStatusBadge} from '@/entities/job/ui/JobStatusBadge';
import {getCheckBadges} from '@/entities/vehicle/model/checkBadges';
import {Plate} from '@/entities/vehicle/ui/Plate';
import {formatRelativeDate} from '@/shared/lib/plainDate';
import {useToday} from '@/shared/lib/useNow';
import {TONE_ICONS} from '@/shared/ui/toneIcons';

export function JobRow({job}: {job: Job}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const badges = job.vehicleCheck
    ? getCheckBadges(job.vehicleCheck, getCheckReferenceDate(job, today))
    : [];
  const warnings = badges.filter(badge => badge.tone !== 'success');

  return (
    <Pressable
      className="mb-3"
      onPress={() => navigation.navigate('JobDetail', {jobId: job.id})}>
      <Card className="gap-2">
        <View className="flex-row flex-wrap items-center gap-2">
          <View className="shrink grow flex-row flex-wrap items-center gap-2">
            <Plate vehicle={job} />
            {warnings.map(({subject, tone}) => (
              <Badge
                key={subject}
                label={subject}
                tone={tone}
                icon={TONE_ICONS[tone]}
              />
            ))}
          </View>
          <JobStatusBadge status={job.status} />
        </View>
        {(job.pickup || job.dropoff) && (
          <View className="flex-row flex-wrap items-center gap-x-2">
            <StopText address={job.pickup} />
            <Icon as={ArrowRight} color="muted" size={17} />
            <StopText address={job.dropoff} />
          </View>
        )}
        <View className="flex-row justify-between gap-3">
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            className="flex-1">
            {job.jobNumber}
          </Text>
          <Text variant="caption" color="muted">
            {formatRelativeDate(getWorkDate(job), today)}
          </Text>
        </View>
      </Card>
    </Pressable>
  );
}

function StopText({address}: {address: Address | null}): ReactElement {
  return (
    <Text
      variant="value"
      color={address ? 'foreground' : 'muted'}
      numberOfLines={1}
      className="shrink">
      {address ? getShortAddress(address) : 'Not set'}
    </Text>
  );
}
