import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import type {Reading} from '@/entities/reading/model/candidate';

interface SwapStopsButtonProps {
  reading: Reading;
  onPress(): void;
}

/** Renders nothing unless `reading` has a pickup or a drop-off. */
export function SwapStopsButton({
  reading,
  onPress,
}: SwapStopsButtonProps): ReactElement | null {
  return reading.pickupPostcode || reading.dropoffPostcode ? (
    <Button
      variant="link"
      icon={ArrowUpDown}
      label="Swap"
      accessibilityLabel="Swap pickup and drop-off"
      onPress={onPress}
    />
  ) : null;
}
