import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {
  getPhotoSlot,
  type Shot,
  SHOT_LABELS,
  SHOTS,
} from '@/entities/handover/model/photoSlots';
import {useEvidence} from '@/entities/handover/model/useEvidence';
import {PhotoCameraScreen} from '@/entities/photo/ui/PhotoCameraScreen';
import type {ScreenProps} from '@/shared/lib/navigation';
import {LiveRegion} from '@/shared/ui/LiveRegion';
import {QueryView} from '@/shared/ui/QueryView';
import type {RecordProps} from '../model/useChangeHandover';
import {useWalkRound} from '../model/useWalkRound';

const SHOT_HINTS: Record<Shot, string> = {
  front: 'Straight on, with the plate',
  offsideFront: 'Driver’s side, front corner',
  offsideRear: 'Driver’s side, back corner',
  rear: 'Straight on, with the plate',
  nearsideRear: 'Passenger side, back corner',
  nearsideFront: 'Passenger side, front corner',
  interior: 'Seats, trim and floor',
  dashboard: 'Ignition on, with the odometer',
};

export function WalkRoundScreen({
  route,
}: ScreenProps<'WalkRound'>): ReactElement {
  const {jobId, stop, shot} = route.params;
  const evidenceQuery = useEvidence(jobId);
  return (
    <QueryView query={evidenceQuery}>
      {evidence => (
        <WalkRoundCamera evidence={evidence} stop={stop} initialShot={shot} />
      )}
    </QueryView>
  );
}

function WalkRoundCamera({
  evidence,
  stop,
  initialShot,
}: RecordProps & {initialShot?: Shot}): ReactElement {
  const {shot, missingShots, selectShot, markTaken, markMissing} = useWalkRound(
    {evidence, stop},
    initialShot,
  );

  return (
    <PhotoCameraScreen
      title={SHOT_LABELS[shot]}
      target={{
        jobId: evidence.job.id,
        category: stop,
        caption: SHOT_LABELS[shot],
        handoverSlot: getPhotoSlot(stop, shot),
      }}
      maxPickCount={1}
      onEnqueued={markTaken}
      onStoreFailed={markMissing}>
      <LiveRegion message={SHOT_HINTS[shot]}>
        <Text
          variant="item"
          color="on-overlay"
          maxFontSizeMultiplier={1.3}
          className="py-1 text-center">
          {SHOT_HINTS[shot]}
        </Text>
      </LiveRegion>
      <View
        role="radiogroup"
        aria-label="Next shot"
        className="flex-row flex-wrap">
        {SHOTS.map(option => (
          <ShotOption
            key={option}
            shot={option}
            isSelected={option === shot}
            isTaken={!missingShots.includes(option)}
            onPress={() => selectShot(option)}
          />
        ))}
      </View>
    </PhotoCameraScreen>
  );
}

interface ShotOptionProps {
  shot: Shot;
  isSelected: boolean;
  isTaken: boolean;
  onPress(): void;
}

function ShotOption({
  shot,
  isSelected,
  isTaken,
  onPress,
}: ShotOptionProps): ReactElement {
  const color = isSelected ? 'overlay' : 'on-overlay';
  const unselectedClassName = isTaken
    ? 'bg-success-solid'
    : 'bg-overlay-raised';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${SHOT_LABELS[shot]}, ${isTaken ? 'taken' : 'missing'}`}
      className="grow basis-[24%] p-0.5"
      onPress={onPress}>
      <View
        className={`min-h-14 grow items-center justify-center rounded-lg ${isSelected ? 'bg-on-overlay' : unselectedClassName}`}>
        {isTaken && <Icon as={Check} color={color} size={14} />}
        <Text
          variant="tab"
          color={color}
          maxFontSizeMultiplier={1}
          className="text-center">
          {SHOT_LABELS[shot]}
        </Text>
      </View>
    </Pressable>
  );
}
