import { placeKinds } from '@insurance/domain/place';
import { orBlank, required } from '../cells/cell';
import { date } from '../cells/dates';
import { degrees } from '../cells/numbers';
import { identifier, oneOf, phone, text } from '../cells/text';
import { asGiven, merge, type Merge } from '../sql/merge';
import type { Has, Kind } from './kind';

const details = {
  kind: 'text',
  name: 'text',
  phone: 'text',
  lat: 'float8',
  lng: 'float8',
  address: 'text',
  removed_on: 'date',
};

const plan = (has: Has): Merge => ({
  table: 'places',
  source: 'staged',
  match: 'stored.id = given.id',
  identity: 'id',
  fixed: asGiven('id'),
  values: {
    ...asGiven('kind', 'name', 'phone', 'lat', 'lng'),
    ...(has('removed_on') && asGiven('removed_on')),
    address_text: 'given.address',
  },
});

export const places: Kind = {
  columns: {
    id: required(identifier(100)),
    kind: required(oneOf(placeKinds)),
    name: required(text(200)),
    phone: required(phone),
    lat: required(degrees(90)),
    lng: required(degrees(180)),
    address: required(text(300)),
  },
  optionalColumns: { removed_on: orBlank(date) },
  isQuotable: true,
  staged: { id: 'text', ...details },
  key: ['id'],
  agreements: [{ key: ['id'], on: Object.keys(details), subject: 'id' }],
  references: [],
  merge: (transaction, has, dryRun) => merge(transaction, plan(has), dryRun),
};
