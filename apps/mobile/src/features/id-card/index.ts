export { IdCardScreen } from './IdCardScreen';
export { SavedCardsSync } from './SavedCardsSync';
export { SaveCardsOffer } from './Saving';
