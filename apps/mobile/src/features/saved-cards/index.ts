export { CardDeck } from './CardDeck';
export { FullScreenCardScreen } from './FullScreenCardScreen';
export { RemoveButton } from './RemoveButton';
export { SavedCardButton, SavedCardsScreen } from './SavedCardsScreen';
export { SavedCopyBanner } from './SavedCopyBanner';
export {
  refreshSavedCards,
  saveCards,
  useSavedCards,
  useSavedPolicies,
  type IdCard,
} from './store';
