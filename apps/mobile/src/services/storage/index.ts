export { DatabaseInUseError } from '../../platform/database';
export { query, transaction, type Query } from './tables';
export { forgetValuesOf, stored, storedFor, useStored } from './values';
