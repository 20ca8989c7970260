import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';
import type { Position } from '@insurance/domain/geo';
import type { StateCode } from '@insurance/domain/states';
import { paths } from '../../paths';
import { townKey } from './spelling';

export interface Town extends Position {
  name: string;
  state: StateCode;
  /** Their number stands in for the town's size. */
  zips: [zip: number, lat: number, lng: number][];
}

export interface TownTable {
  /** The largest first. */
  towns: Town[];
  byZip: Map<number, Town>;
  byName: Map<string, Town[]>;
}

let table: Promise<TownTable> | undefined;

/** Read on first use, a line at a time, so that other requests are served meanwhile. */
export function townTable(): Promise<TownTable> {
  return (table ??= readTable());
}

async function readTable(): Promise<TownTable> {
  const { towns, byZip, byName }: TownTable = { towns: [], byZip: new Map(), byName: new Map() };
  const input = createReadStream(join(paths.data, 'towns.jsonl.gz')).compose(createGunzip());
  for await (const line of createInterface({ input })) {
    const town = JSON.parse(line) as Town;
    const key = townKey(town.name);
    towns.push(town);
    byName.set(key, (byName.get(key) ?? []).concat(town));
    for (const [zip] of town.zips) byZip.set(zip, town);
  }
  return { towns, byZip, byName };
}
