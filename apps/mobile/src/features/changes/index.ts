export { ChangeRequestScreen } from './ChangeRequestScreen';
export { NewChangeScreen } from './NewChangeScreen';
export { PolicyChangesScreen } from './PolicyChangesScreen';
export { QuotesReady } from './RequestRows';
