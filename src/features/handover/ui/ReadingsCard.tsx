import {type ReactElement, useState} from 'react';
import {Card} from '@/components/ui/Card';
import {describeDistanceDriven} from '@/entities/handover/model/describeRecord';
import {FUEL_LEVEL_LABELS} from '@/entities/handover/model/handover';
import {describeLowerReading} from '@/entities/handover/model/readings';
import {useSetting} from '@/entities/settings/model/settings';
import {ChoiceField} from '@/shared/ui/form/ChoiceField';
import {FieldRow} from '@/shared/ui/form/FieldRow';
import {TextField} from '@/shared/ui/form/TextField';
import {Notice} from '@/shared/ui/Notice';
import {ValueRow} from '@/shared/ui/ValueRow';
import {type RecordProps, useChangeHandover} from '../model/useChangeHandover';
import type {ReadingsForm} from '../model/useReadingsForm';
import {ArrivalRow} from './ArrivalRow';

export function ReadingsCard({
  form,
  ...props
}: RecordProps & {form: ReadingsForm}): ReactElement {
  const {handover} = props.evidence;
  const unit = useSetting('distanceUnit');
  const {changeRecord} = useChangeHandover(props);
  // Every reading is too low until its last digit has been typed.
  const [isTypingOdometer, setIsTypingOdometer] = useState(false);
  const warning = describeLowerReading(handover, unit);

  return (
    <Card className="gap-3">
      <ArrivalRow {...props} />
      <FieldRow>
        <TextField
          form={form}
          name="odometerMiles"
          label={unit === 'mi' ? 'Odometer (miles)' : 'Odometer (km)'}
          keyboard="integer"
          onFocus={() => setIsTypingOdometer(true)}
          onBlur={() => setIsTypingOdometer(false)}
        />
        <TextField
          form={form}
          name="chargePercent"
          label="Battery charge (%)"
          keyboard="integer"
        />
      </FieldRow>
      <ChoiceField
        label="Fuel"
        optionLabels={FUEL_LEVEL_LABELS}
        value={handover[props.stop].fuelLevel}
        onChange={level =>
          changeRecord(({fuelLevel}) => ({
            fuelLevel: fuelLevel === level ? null : level,
          }))
        }
      />
      {warning === undefined ? (
        <ValueRow {...describeDistanceDriven(handover, unit)} />
      ) : (
        !isTypingOdometer && (
          <Notice tone="warning" title="Check the odometer" message={warning} />
        )
      )}
    </Card>
  );
}
