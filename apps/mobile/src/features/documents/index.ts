export { DocumentScreen } from './DocumentScreen';
export { DocumentsScreen } from './DocumentsScreen';
export { LetterScreen } from './LetterScreen';
