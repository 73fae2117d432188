import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type {ReactElement} from 'react';
import {Card} from '@/components/ui/Card';
import {Divider} from '@/components/ui/Divider';
import {IconButton} from '@/components/ui/IconButton';
import type {Address} from '@/entities/address/model/address';
import {openDirections} from '@/entities/address/model/directions';
import {AddressRow} from '@/entities/address/ui/AddressRow';
import {ListRow} from '@/shared/ui/ListRow';
import {useAction} from '@/shared/ui/useAction';
import {type Job, type Stop, STOP_LABELS} from '../model/job';

const STOP_ICONS = {pickup: CircleDot, dropoff: MapPin};

interface JobRouteCardProps {
  job: Job;
  onAddAddress(stop: Stop): void;
}

export function JobRouteCard({
  job,
  onAddAddress,
}: JobRouteCardProps): ReactElement {
  return (
    <Card role="group" aria-label="Addresses" className="gap-2 py-2">
      <StopRow stop="pickup" address={job.pickup} onAddAddress={onAddAddress} />
      <Divider />
      <StopRow
        stop="dropoff"
        address={job.dropoff}
        onAddAddress={onAddAddress}
      />
    </Card>
  );
}

interface StopRowProps {
  stop: Stop;
  address: Address | null;
  onAddAddress(stop: Stop): void;
}

function StopRow({stop, address, onAddAddress}: StopRowProps): ReactElement {
  const directions = useAction(openDirections, 'Your maps app did not open.');
  const stopName = STOP_LABELS[stop].toLowerCase();
  if (!address) {
    return (
      <ListRow
        icon={STOP_ICONS[stop]}
        title={`Add ${stopName} address`}
        onPress={() => onAddAddress(stop)}
      />
    );
  }
  return (
    <AddressRow
      icon={STOP_ICONS[stop]}
      address={address}
      fallbackSubtitle={STOP_LABELS[stop]}
      trailing={
        <IconButton
          icon={Navigation}
          label={`Directions to ${stopName}`}
          className="-mr-3"
          onPress={() => directions.run(address)}
        />
      }
    />
  );
}
