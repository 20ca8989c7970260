/** Writes what the built-in map needs besides the towns: outlines, and the letters of its labels. */
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import type { Feature, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { paths } from '../src/paths';
import { drawGlyphs } from './map-glyphs';

const atlasFile = createRequire(import.meta.url).resolve('us-atlas/counties-10m.json');
const atlas = JSON.parse(readFileSync(atlasFile, 'utf8')) as Topology<
  Record<'counties' | 'states', GeometryCollection>
>;

/** One ring or line, with the box by which a tile picks it out. */
function outline(layer: string, type: 'Polygon' | 'LineString', points: Position[]): Feature {
  const line = points.map((point) => point.map((degrees) => Number(degrees.toFixed(3))));
  const lngs = line.map(([lng = 0]) => lng);
  const lats = line.map(([, lat = 0]) => lat);
  return {
    type: 'Feature',
    properties: { layer },
    bbox: [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)],
    geometry: type === 'Polygon' ? { type, coordinates: [line] } : { type, coordinates: line },
  };
}

function shapesOf(layer: string, objects: GeometryCollection): Feature[] {
  return feature(atlas, objects).features.flatMap(({ geometry }) => {
    if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') return [];
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    return polygons.map(([outerRing = []]) => outline(layer, 'Polygon', outerRing));
  });
}

function bordersOf(layer: string, objects: GeometryCollection): Feature[] {
  const { coordinates } = mesh(atlas, objects, (one, other) => one !== other);
  return coordinates.map((line) => outline(layer, 'LineString', line));
}

const { states, counties } = atlas.objects;
const outlines = [
  ...shapesOf('land', states),
  ...bordersOf('states', states),
  ...bordersOf('counties', counties),
];
writeFileSync(
  join(paths.data, 'outlines.json.gz'),
  gzipSync(JSON.stringify(outlines), { level: 9 }),
);

const font = readFileSync(new URL('../../mobile/assets/fonts/Overpass-Bold.ttf', import.meta.url));
writeFileSync(join(paths.data, 'map-glyphs.pbf.gz'), gzipSync(drawGlyphs(font), { level: 9 }));
