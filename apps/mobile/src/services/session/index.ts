export { currentAccount, ScreenAccountContext, useAccount, useAccountId } from './account';
export { idleMs, noteTouch } from './activity';
export {
  finishDepartures,
  onSignIn,
  onSignOut,
  openSession,
  removeAccount,
  signOutNotices,
  type SignOutNotices,
} from './lifecycle';
export {
  knownAccount,
  lock,
  setTokens,
  syncReloadMemory,
  useSession,
  type Account,
  type KnownAccount,
  type Tokens,
} from './state';
