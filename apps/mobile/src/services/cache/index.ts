export { currentQueryClient, keepQueriesFresh, queryClientOf } from './clients';
