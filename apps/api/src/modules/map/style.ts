import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

/** The outlines gain no detail past this, so clients enlarge these tiles. */
export const DEEPEST_ZOOM = 9;

const palettes = {
  light: { water: '#cfdfe8', land: '#f7f7f2', county: '#d3d6cc', state: '#959e98', ink: '#505a5e' },
  dark: { water: '#0d1a22', land: '#232a2c', county: '#394245', state: '#667276', ink: '#aab4b7' },
};

const from = (layer: string) => ({ id: layer, source: 'map', 'source-layer': layer });

/** A plain map of the United States that loads nothing from anywhere but `mapUrl`. */
export function mapStyle(mapUrl: string, scheme: keyof typeof palettes): StyleSpecification {
  const { water, land, county, state, ink } = palettes[scheme];
  const layers: LayerSpecification[] = [
    { id: 'water', type: 'background', paint: { 'background-color': water } },
    { ...from('land'), type: 'fill', paint: { 'fill-color': land } },
    { ...from('counties'), type: 'line', paint: { 'line-color': county } },
    { ...from('states'), type: 'line', paint: { 'line-color': state, 'line-width': 1.5 } },
    {
      ...from('towns'),
      type: 'symbol',
      layout: {
        'text-field': ['get', 'name'],
        'text-font': ['Overpass'],
        'text-size': ['interpolate', ['linear'], ['get', 'size'], 1, 11, 30, 15],
        'text-padding': 10,
        'symbol-sort-key': ['-', ['get', 'size']],
      },
      paint: { 'text-color': ink, 'text-halo-color': land, 'text-halo-width': 1 },
    },
  ];
  return {
    version: 8,
    glyphs: `${mapUrl}/glyphs/{fontstack}/{range}`,
    sources: {
      map: {
        type: 'vector',
        tiles: [`${mapUrl}/tiles/{z}/{x}/{y}`],
        maxzoom: DEEPEST_ZOOM,
        attribution: 'US Census Bureau, GeoNames (CC BY 4.0)',
      },
    },
    layers,
  };
}
