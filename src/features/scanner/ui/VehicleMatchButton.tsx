import {useNavigation} from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import type {Vehicle} from '@/entities/vehicle/model/vehicle';

export function VehicleMatchButton({
  vehicle: {reg, vin},
}: {
  vehicle: Vehicle;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      variant="link"
      icon={ScanLine}
      label="Right car?"
      onPress={() =>
        navigation.navigate('Scanner', {
          target: {type: 'vehicleMatch', vehicle: {reg, vin}},
        })
      }
    />
  );
}
