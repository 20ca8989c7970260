/** Expo's push service reaches phones only. In a browser an open claim polls instead. */
import type * as phone from './push';

export const pushPermission: typeof phone.pushPermission = async () => 'unavailable';
export const openPushChannel: typeof phone.openPushChannel = async () => {};
export const askForPush: typeof phone.askForPush = async () => {};
export const pushToken: typeof phone.pushToken = async () => null;
export const listenToPush: typeof phone.listenToPush = () => () => {};
