import type {ReactElement} from 'react';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {
  listVisibleMarks,
  NO_DAMAGE_TEXT,
} from '@/entities/handover/model/damage';
import {listRecordFields} from '@/entities/handover/model/describeRecord';
import {filterBySlot, SHOTS} from '@/entities/handover/model/photoSlots';
import {PhotoGallery} from '@/entities/photo/ui/PhotoGallery';
import {useSetting} from '@/entities/settings/model/settings';
import {Plate} from '@/entities/vehicle/ui/Plate';
import {Section} from '@/shared/ui/Section';
import {ValueRow} from '@/shared/ui/ValueRow';
import type {RecordProps} from '../model/useChangeHandover';
import {MarkList} from './MarkList';
import {VehicleOutline} from './VehicleOutline';

/** A read-only view of exactly what a signature covers. */
export function RecordSummary({evidence, stop}: RecordProps): ReactElement {
  const unit = useSetting('distanceUnit');
  const {job, handover, photos} = evidence;

  return (
    <>
      <Card className="gap-3">
        <Plate vehicle={job} />
        {listRecordFields(evidence, stop, unit).map(field => (
          <ValueRow key={field.label} {...field} />
        ))}
        <PhotoGallery
          photos={SHOTS.flatMap(shot => filterBySlot(photos, stop, shot))}
        />
      </Card>
      <Section title="Damage">
        {handover[stop].marks.length === 0 && (
          <Text>{NO_DAMAGE_TEXT[stop]}</Text>
        )}
        {listVisibleMarks(handover, stop).length > 0 && (
          <VehicleOutline evidence={evidence} stop={stop} />
        )}
        <MarkList evidence={evidence} stop={stop} />
      </Section>
    </>
  );
}
