import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import List from 'lucide-react-native/icons/list';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import {
  appendMark,
  DAMAGE_KIND_LABELS,
  type DamageLocation,
  type DamageMark,
  describeLocation,
  describeMark,
  type NumberedMark,
} from '@/entities/handover/model/damage';
import {listLocations} from '@/entities/handover/model/outline/outline';
import {getKeys} from '@/shared/lib/object';
import {requestConfirmation} from '@/shared/ui/confirmation';
import {FieldRow} from '@/shared/ui/form/FieldRow';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {Sheet} from '@/shared/ui/Sheet';
import {useDisclosure} from '@/shared/ui/useDisclosure';
import {type RecordProps, useChangeHandover} from '../model/useChangeHandover';
import {MarkList} from './MarkList';
import {VehicleOutline} from './VehicleOutline';

export function DamageSection(props: RecordProps): ReactElement {
  const {changeRecord} = useChangeHandover(props);
  const locationList = useDisclosure();
  const [location, setLocation] = useState<DamageLocation | null>(null);

  function addMark(mark: DamageMark): void {
    setLocation(null);
    changeRecord(({marks}) => ({marks: appendMark(marks, mark)}));
  }

  return (
    <Section title="Damage" accessory={<BodyTypeButton {...props} />}>
      <Text color="muted">
        {props.stop === 'pickup'
          ? 'Tap where the damage is.'
          : 'Tap any damage that is new since pickup.'}
      </Text>
      <VehicleOutline {...props} onSelectLocation={setLocation} />
      <MarkList
        {...props}
        renderActions={mark => <MarkActions {...props} mark={mark} />}
      />
      <Button
        variant="link"
        icon={List}
        label="Add damage from a list"
        className="-my-2 self-start"
        onPress={locationList.open}
      />
      {locationList.isOpen && (
        <Sheet title="Where is the damage?" onClose={locationList.close}>
          <View>
            {listLocations(props.evidence.handover.bodyType).map(option => (
              <ListRow
                key={describeLocation(option)}
                title={describeLocation(option)}
                onPress={() => {
                  locationList.close();
                  setLocation(option);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
      {location && (
        <Sheet
          title={describeLocation(location)}
          onClose={() => setLocation(null)}>
          <FieldRow>
            {getKeys(DAMAGE_KIND_LABELS).map(kind => (
              <Button
                key={kind}
                variant="tinted"
                label={DAMAGE_KIND_LABELS[kind]}
                onPress={() => addMark({...location, id: createUuid(), kind})}
              />
            ))}
          </FieldRow>
        </Sheet>
      )}
    </Section>
  );
}

/** Renders nothing once there is a mark, whose position belongs to the current outline. */
function BodyTypeButton(props: RecordProps): ReactElement | null {
  const {changeHandover} = useChangeHandover(props);
  const {handover} = props.evidence;
  if (handover.pickup.marks.length + handover.dropoff.marks.length > 0) {
    return null;
  }
  const bodyType = handover.bodyType === 'car' ? 'van' : 'car';
  return (
    <Button
      variant="link"
      label={`It’s a ${bodyType}`}
      onPress={() => changeHandover(stored => ({...stored, bodyType}))}
    />
  );
}

function MarkActions({
  evidence,
  stop,
  mark,
}: RecordProps & {mark: NumberedMark}): ReactElement {
  const navigation = useNavigation();
  const {changeRecord} = useChangeHandover({evidence, stop});

  async function removeMark(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove mark ${mark.number}?`,
      message: `${describeMark(mark)}. Any photos of it stay with the job.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await changeRecord(({marks}) => ({
        marks: marks.filter(({id}) => id !== mark.id),
      }));
    }
  }

  return (
    <View className="-mr-3 flex-row">
      <IconButton
        icon={Camera}
        label={`Add photo of mark ${mark.number}`}
        onPress={() =>
          navigation.navigate('DamagePhoto', {jobId: evidence.job.id, mark})
        }
      />
      <IconButton
        icon={Trash}
        label={`Remove mark ${mark.number}`}
        color="muted"
        onPress={removeMark}
      />
    </View>
  );
}
