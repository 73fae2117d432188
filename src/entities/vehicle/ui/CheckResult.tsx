import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getLondonDate} from '@/shared/lib/londonTime';
import {formatDate} from '@/shared/lib/plainDate';
import {ValueRow} from '@/shared/ui/ValueRow';
import {EMPTY_VEHICLE_DETAILS} from '../model/vehicle';
import {mergeVehicleDetails, type VehicleCheck} from '../model/vehicleCheck';
import {CheckSummary} from './CheckSummary';

export function CheckResult({check}: {check: VehicleCheck}): ReactElement {
  const {make, model, year, colour, fuel} = mergeVehicleDetails(
    EMPTY_VEHICLE_DETAILS,
    check,
  );
  return (
    <>
      <CheckSummary
        check={check}
        referenceDate={getLondonDate(check.checkedAt)}
      />
      <View className="gap-2 rounded-2xl bg-page p-4">
        <ValueRow label="Make" value={make || 'Unknown'} />
        <ValueRow label="Model" value={model} />
        <ValueRow label="Year" value={year?.toString() ?? ''} />
        <ValueRow label="Colour" value={colour} />
        <ValueRow label="Fuel" value={fuel} />
        <ValueRow
          label="Tax due"
          value={check.taxDue ? formatDate(check.taxDue) : ''}
        />
        <ValueRow
          label={
            check.motStatus === 'not_required' ? 'First MOT due' : 'MOT expiry'
          }
          value={check.motExpiry ? formatDate(check.motExpiry) : ''}
        />
      </View>
    </>
  );
}
