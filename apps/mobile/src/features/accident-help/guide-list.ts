import CarFront from 'lucide-react-native/icons/car-front';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Glyph } from '../../ui';
import type { GuideName } from './guides';

export const guideList: { name: GuideName; icon: Glyph; place: 'onTheRoad' | 'atHome' }[] = [
  { name: 'crash', icon: CarFront, place: 'onTheRoad' },
  { name: 'breakdown', icon: TriangleAlert, place: 'onTheRoad' },
  { name: 'theft', icon: KeyRound, place: 'onTheRoad' },
  { name: 'burst-pipe', icon: Droplets, place: 'atHome' },
  { name: 'fire', icon: Flame, place: 'atHome' },
  { name: 'storm', icon: CloudLightning, place: 'atHome' },
];
