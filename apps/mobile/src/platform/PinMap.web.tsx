import { Map, NavigationControl, setWorkerUrl, type GeoJSONSource, type Point } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { EDGE_PADDING, pinLayer, PINS, toFeatures, type PinMapProps } from './map-contract';

setWorkerUrl('/vendor/maplibre-gl-worker.mjs');

/** Half the width of a fingertip. */
const TOUCH_REACH = 22;

/** The library draws its controls for a light map only, and without the app's focus ring. */
const CONTROLS = `
  @media (prefers-color-scheme: dark) { .maplibregl-ctrl { filter: invert(0.88); } }
  .maplibregl-ctrl button:focus-visible { outline: 2px solid #14191b; outline-offset: -2px; }
`;

/** The place under a touch, or else one close by. */
function placeAt(map: Map, { x, y }: Point) {
  const within = (reach: number) =>
    map.queryRenderedFeatures(
      [
        [x - reach, y - reach],
        [x + reach, y + reach],
      ],
      {
        layers: [PINS],
        filter: ['!=', ['get', 'role'], 'origin'],
      },
    )[0];
  return within(1) ?? within(TOUCH_REACH);
}

export function PinMap(props: PinMapProps) {
  const { styleUrl, pins, view, animated } = props;
  const container = useRef<HTMLDivElement>(null);
  const [loaded, setLoaded] = useState<Map>();
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    if (!container.current) return;
    const { labels, view, onFail } = latest();
    let map: Map;
    try {
      map = new Map({
        container: container.current,
        style: styleUrl,
        ...('bounds' in view ? view : { ...view, zoom: 10 }),
        fitBoundsOptions: { padding: EDGE_PADDING },
        attributionControl: { compact: false },
        dragRotate: false,
        touchPitch: false,
        locale: {
          'Map.Title': labels.map,
          'NavigationControl.ZoomIn': labels.zoomIn,
          'NavigationControl.ZoomOut': labels.zoomOut,
          'AttributionControl.ToggleAttribution': labels.credits,
        },
      });
    } catch {
      // The browser has no WebGL.
      return onFail();
    }
    map.touchZoomRotate.disableRotation();
    map.addControl(new NavigationControl({ showCompass: false }));
    // Once the map has been drawn, a tile that fails only leaves a gap.
    const failure = map.on('error', onFail);

    map.on('load', () => {
      failure.unsubscribe();
      map.addSource(PINS, { type: 'geojson', data: toFeatures([]) });
      map.addLayer(pinLayer(latest().colors));
      map.on('click', ({ point }) => {
        const place = placeAt(map, point);
        if (place) latest().onPick(String(place.properties.id));
      });
      map.on('moveend', ({ originalEvent }) => originalEvent && latest().onMove(map.getCenter()));
      setLoaded(map);
    });
    return () => {
      failure.unsubscribe();
      map.remove();
    };
  }, [styleUrl]);

  useEffect(() => {
    void loaded?.getSource<GeoJSONSource>(PINS)?.setData(toFeatures(pins));
  }, [loaded, pins]);

  useEffect(() => {
    const duration = animated ? 300 : 0;
    if ('center' in view) loaded?.easeTo({ ...view, duration });
    else loaded?.fitBounds(view.bounds, { padding: EDGE_PADDING, duration });
  }, [loaded, view, animated]);

  return (
    <div aria-busy={!loaded} style={{ display: 'flex', flex: 1, color: '#14191b' }}>
      <link rel="stylesheet" href="/vendor/maplibre-gl.css" />
      <style>{CONTROLS}</style>
      <div ref={container} style={{ flex: 1, minWidth: 0, overflow: 'hidden' }} />
    </div>
  );
}
