import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { toDegrees, type Box } from '@insurance/domain/geo';
import type { Feature } from 'geojson';
import { paths } from '../../paths';
import { townTable, type Town } from '../geocoding';

type Outline = Omit<Feature, 'bbox'> & {
  bbox: [west: number, south: number, east: number, north: number];
};
type Tile = { z: number; x: number; y: number };

const COUNTIES_FROM_ZOOM = 6;
const MOST_TOWNS = 150;
/** What lies just outside a tile is drawn too, so that lines and labels meet at its edges. */
const MARGIN = 1 / 64;

let outlines: Promise<unknown> | undefined;

function readOutlines() {
  outlines ??= json(createReadStream(join(paths.data, 'outlines.json.gz')).compose(createGunzip()));
  return outlines as Promise<Outline[]>;
}

function boxOf({ z, x, y }: Tile): Box {
  const lng = (column: number) => (column / 2 ** z) * 360 - 180;
  const lat = (row: number) => toDegrees(Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))));
  return {
    west: lng(x - MARGIN),
    south: lat(y + 1 + MARGIN),
    east: lng(x + 1 + MARGIN),
    north: lat(y - MARGIN),
  };
}

function labelOf({ name, zips, lat, lng }: Town): Feature {
  const properties = { name, size: zips.length };
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lng, lat] } };
}

/** Cut on request: an index of the whole country would take far more memory than this takes time. */
export async function drawTile(tile: Tile): Promise<Buffer> {
  const [{ geoJSONToTile }, { fromGeojsonVt }, all, { towns }] = await Promise.all([
    import('@maplibre/geojson-vt'),
    import('@maplibre/vt-pbf'),
    readOutlines(),
    townTable(),
  ]);
  const box = boxOf(tile);
  const touches = (west: number, south: number, east: number, north: number) =>
    west <= box.east && east >= box.west && south <= box.north && north >= box.south;

  const near = all.filter(({ bbox }) => touches(...bbox));
  const inLayer = (layer: string) => near.filter(({ properties }) => properties?.layer === layer);
  const largestTowns = towns
    .filter(({ lat, lng }) => touches(lng, lat, lng, lat))
    .slice(0, MOST_TOWNS);
  const cut = (features: Feature[]) =>
    geoJSONToTile({ type: 'FeatureCollection', features }, tile.z, tile.x, tile.y, { clip: true });

  const layers = {
    land: cut(inLayer('land')),
    states: cut(inLayer('states')),
    counties: cut(tile.z >= COUNTIES_FROM_ZOOM ? inLayer('counties') : []),
    towns: cut(largestTowns.map(labelOf)),
  };
  return Buffer.from(fromGeojsonVt(layers, { version: 2, extent: 4096 }));
}
