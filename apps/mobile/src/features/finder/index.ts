export { FinderScreen } from './FinderScreen';
