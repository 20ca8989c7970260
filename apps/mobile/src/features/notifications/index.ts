export { PushKeeper } from './PushKeeper';
export { PushOffer } from './PushOffer';
