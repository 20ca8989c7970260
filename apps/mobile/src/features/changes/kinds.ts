import type { ChangeKind } from '@insurance/domain/change';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { Glyph } from '../../ui';

export const kindIcons: Record<ChangeKind, Glyph> = {
  addVehicle: CirclePlus,
  replaceVehicle: ArrowLeftRight,
  removeVehicle: CircleMinus,
  addDriver: UserPlus,
  removeDriver: UserMinus,
  address: MapPin,
};
