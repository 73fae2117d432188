import type {LucideIcon} from 'lucide-react-native';
import Bus from 'lucide-react-native/icons/bus';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Footprints from 'lucide-react-native/icons/footprints';
import Fuel from 'lucide-react-native/icons/fuel';
import Plane from 'lucide-react-native/icons/plane';
import Route from 'lucide-react-native/icons/route';
import TrainFront from 'lucide-react-native/icons/train-front';
import type {LegMode} from '../model/leg';

export const LEG_MODE_ICONS: Record<LegMode, LucideIcon> = {
  train: TrainFront,
  bus: Bus,
  taxi: CarTaxiFront,
  drive: Fuel,
  walk: Footprints,
  flight: Plane,
  other: Route,
};
