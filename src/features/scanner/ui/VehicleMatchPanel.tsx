import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {isDoubtful} from '@/entities/reading/model/acceptance';
import type {Vehicle} from '@/entities/vehicle/model/vehicle';
import {Plate} from '@/entities/vehicle/ui/Plate';
import {Notice} from '@/shared/ui/Notice';
import type {Scanner} from '../model/useScanner';
import {compareVehicle, type IdentifierComparison} from '../model/vehicleMatch';
import {IdentifierDiff} from './IdentifierDiff';
import {NothingFound} from './NothingFound';
import {ScanPanel} from './ScanPanel';

const BODY_HEIGHT = 264;

interface VehicleMatchPanelProps {
  scanner: Scanner;
  vehicle: Pick<Vehicle, 'reg' | 'vin'>;
}

export function VehicleMatchPanel({
  scanner,
  vehicle,
}: VehicleMatchPanelProps): ReactElement {
  const navigation = useNavigation();
  const comparisons = compareVehicle(vehicle, scanner.results.reading);
  const hasResult = comparisons.length > 0;

  return (
    <ScanPanel
      scanner={scanner}
      title={hasResult ? 'Compared with this job' : undefined}
      bodyHeight={BODY_HEIGHT}
      footer={
        <Button label="Done" className="grow" onPress={navigation.goBack} />
      }>
      {hasResult ? (
        <MatchVerdict comparisons={comparisons} />
      ) : (
        <>
          <Plate vehicle={vehicle} size="large" />
          <MatchHint scanner={scanner} vehicle={vehicle} />
        </>
      )}
      {comparisons.map(comparison => (
        <IdentifierDiff key={comparison.candidate.field} {...comparison} />
      ))}
    </ScanPanel>
  );
}

function MatchVerdict({
  comparisons,
}: {
  comparisons: readonly IdentifierComparison[];
}): ReactElement {
  const mismatches = comparisons.filter(({isMatch}) => !isMatch);
  if (mismatches.length === 0) {
    return (
      <Notice tone="success" title="Right car" message="It matches this job." />
    );
  }
  const isUncertain = mismatches.every(({candidate}) => isDoubtful(candidate));
  return (
    <Notice
      tone={isUncertain ? 'warning' : 'danger'}
      title={isUncertain ? 'May not match' : 'Does not match'}
      message="Check the marked characters."
    />
  );
}

function MatchHint({
  scanner,
  vehicle,
}: VehicleMatchPanelProps): ReactElement | null {
  const {reg, vin} = scanner.results.reading;
  if (reg || vin) {
    return (
      <Notice
        tone="info"
        message={
          vehicle.vin === ''
            ? 'This job has no VIN to compare. Point at the number plate.'
            : 'This job has no registration to compare. Point at the VIN.'
        }
      />
    );
  }
  return scanner.isSettled ? <NothingFound scanner={scanner} /> : null;
}
