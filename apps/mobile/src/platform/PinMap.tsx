import { Camera, GeoJSONSource, Layer, Map } from '@maplibre/maplibre-react-native';
import { EDGE_PADDING, pinLayer, PINS, toFeatures, type PinMapProps } from './map-contract';

export function PinMap(props: PinMapProps) {
  const { styleUrl, pins, colors, view, animated, labels, onPick, onMove, onFail } = props;
  return (
    <Map
      aria-label={labels.map}
      mapStyle={styleUrl}
      attribution
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFailLoadingMap={onFail}
      onRegionDidChange={({ nativeEvent: { center, userInteraction } }) => {
        if (userInteraction) onMove({ lng: center[0], lat: center[1] });
      }}
    >
      <Camera {...view} padding={EDGE_PADDING} easing="ease" duration={animated ? 300 : 0} />
      <GeoJSONSource
        id={PINS}
        data={toFeatures(pins)}
        onPress={({ nativeEvent: { features } }) => {
          const picked = features.find(({ properties }) => properties?.role !== 'origin');
          if (picked) onPick(String(picked.properties?.id));
        }}
      >
        <Layer {...pinLayer(colors)} />
      </GeoJSONSource>
    </Map>
  );
}
