import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {
  correctArrival,
  getDepartureTime,
} from '@/entities/handover/model/arrival';
import {describeWaitingTime} from '@/entities/handover/model/describeRecord';
import type {StatusTime} from '@/entities/job/model/status';
import {formatShortDateTime} from '@/shared/lib/londonTime';
import {joinNonEmpty} from '@/shared/lib/text';
import {useToday} from '@/shared/lib/useNow';
import {useServices} from '@/shared/services/services';
import {ListRow} from '@/shared/ui/ListRow';
import {TimestampSheet} from '@/shared/ui/TimestampSheet';
import {useDisclosure} from '@/shared/ui/useDisclosure';
import {type RecordProps, useChangeHandover} from '../model/useChangeHandover';

export function ArrivalRow({evidence, stop}: RecordProps): ReactElement {
  const {clock} = useServices();
  const today = useToday();
  const sheet = useDisclosure();
  const {changeRecord} = useChangeHandover({evidence, stop});
  const {arrival} = evidence.handover[stop];
  const departure = getDepartureTime(evidence, stop);
  const waitingTime = describeWaitingTime(evidence, stop);
  const editedTime = arrival ?? departure;

  function saveArrival(time: StatusTime | null): Promise<void> {
    return changeRecord(() => ({arrival: time}));
  }

  return (
    <>
      {arrival && (
        <View className="-mr-3 flex-row items-center">
          <View className="flex-1">
            <ListRow
              icon={Clock}
              title={`Arrived ${formatShortDateTime(arrival.at, today)}`}
              subtitle={
                joinNonEmpty(
                  [
                    arrival.isCorrected && 'Corrected',
                    waitingTime && `Waited ${waitingTime}`,
                  ],
                  ' · ',
                ) || 'Tap to correct'
              }
              onPress={sheet.open}
            />
          </View>
          <IconButton
            icon={X}
            label="Clear arrival time"
            color="muted"
            onPress={() => saveArrival(null)}
          />
        </View>
      )}
      {!arrival && departure && (
        <Button
          variant="tinted"
          icon={Clock}
          label="Add arrival time"
          onPress={sheet.open}
        />
      )}
      {!editedTime && (
        <Button
          variant="tinted"
          icon={Clock}
          label="Arrived now"
          onPress={() => saveArrival({at: clock.now(), isCorrected: false})}
        />
      )}
      {sheet.isOpen && editedTime && (
        <TimestampSheet
          title="Time Arrived"
          timestamp={editedTime.at}
          onSave={async timestamp =>
            saveArrival(
              correctArrival(evidence, stop, {timestamp, now: clock.now()}),
            )
          }
          onClose={sheet.close}
        />
      )}
    </>
  );
}
