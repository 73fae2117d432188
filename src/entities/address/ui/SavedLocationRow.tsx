import type {ReactElement} from 'react';
import {ListRow} from '@/shared/ui/ListRow';
import {formatPostalAddress} from '../model/address';
import {LOCATION_TYPE_LABELS, type SavedLocation} from '../model/savedLocation';
import {LOCATION_TYPE_ICONS} from './locationTypeIcons';

export function SavedLocationRow({
  location,
}: {
  location: SavedLocation;
}): ReactElement {
  return (
    <ListRow
      icon={LOCATION_TYPE_ICONS[location.type]}
      title={location.name}
      subtitle={`${LOCATION_TYPE_LABELS[location.type]} · ${formatPostalAddress(location)}`}
    />
  );
}
