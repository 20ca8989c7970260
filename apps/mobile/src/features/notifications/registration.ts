import { unwrap } from '@insurance/api-client';
import { askForPush, openPushChannel, pushPermission, pushToken } from '../../platform/push';
import { api } from '../../services/api';
import { translate } from './strings';

/** Tells the API this device's token, if the user allows notifications. It never asks them. */
export async function registerForPush(): Promise<void> {
  try {
    if ((await pushPermission()) !== 'granted') return;
    await openPushChannel(translate('channel'));
    const token = await pushToken();
    if (token) await unwrap(api.PUT('/push-token', { body: { token } }));
  } catch {
    // It is tried again on the next launch or reconnect, and open claims poll meanwhile.
  }
}

export async function allowPush(): Promise<void> {
  await openPushChannel(translate('channel'));
  await askForPush();
  void registerForPush();
}
