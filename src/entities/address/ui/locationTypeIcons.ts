import type {LucideIcon} from 'lucide-react-native';
import Gavel from 'lucide-react-native/icons/gavel';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type {LocationType} from '../model/savedLocation';

export const LOCATION_TYPE_ICONS: Record<LocationType, LucideIcon> = {
  auction: Gavel,
  dealer: Store,
  compound: Warehouse,
  other: MapPin,
};
