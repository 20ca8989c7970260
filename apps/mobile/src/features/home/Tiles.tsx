import CarFront from 'lucide-react-native/icons/car-front';
import FilePen from 'lucide-react-native/icons/file-pen';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../services/navigation';
import { Tile, TileGrid } from '../../ui';
import { useT } from './strings';

export function EmergencyTiles() {
  const t = useT();
  const { navigate } = useAppNavigation();
  return (
    <TileGrid>
      <Tile
        kind="caution"
        icon={Truck}
        label={t('tiles.roadside')}
        onPress={() => navigate('Roadside')}
      />
      <Tile
        kind="caution"
        icon={TriangleAlert}
        label={t('tiles.accidentHelp')}
        onPress={() => navigate('AccidentHelp')}
      />
    </TileGrid>
  );
}

/** What anyone can do, signed in or not. `first` completes the three rows of two. */
export function ServiceTiles({ first }: { first: ReactNode }) {
  const t = useT();
  const { navigate } = useAppNavigation();
  return (
    <TileGrid>
      {first}
      <Tile icon={FilePen} label={t('tiles.reportClaim')} onPress={() => navigate('ReportClaim')} />
      <Tile
        icon={Wrench}
        label={t('tiles.repair')}
        onPress={() => navigate('Finder', { kind: 'repair' })}
      />
      <Tile icon={CarFront} label={t('tiles.glass')} onPress={() => navigate('Glass')} />
      <Tile
        icon={KeyRound}
        label={t('tiles.rental')}
        onPress={() => navigate('Finder', { kind: 'rental' })}
      />
      <Tile
        icon={MapPin}
        label={t('tiles.agent')}
        onPress={() => navigate('Finder', { kind: 'agent' })}
      />
    </TileGrid>
  );
}
