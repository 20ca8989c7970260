import * as Notifications from 'expo-notifications';

/** `unavailable` is for a device that has no push. */
export type PushPermission = 'granted' | 'undecided' | 'denied' | 'unavailable';

interface PushListeners {
  onArrive(data: Record<string, unknown>): void;
  onTap(data: Record<string, unknown>): void;
}

export async function pushPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

/** Android shows neither a notification nor its permission prompt until there is a channel. */
export async function openPushChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync('default', {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function askForPush(): Promise<void> {
  await Notifications.requestPermissionsAsync();
}

/** Needs a connection, and the EAS project id of the app's configuration. */
export async function pushToken(): Promise<string | null> {
  return (await Notifications.getExpoPushTokenAsync()).data;
}

export function listenToPush({ onArrive, onTap }: PushListeners): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  function answer(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.content.data ?? {});
  }

  // The tap that launched the app came before anything listened.
  answer(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(answer);
  const arrivals = Notifications.addNotificationReceivedListener(({ request }) =>
    onArrive(request.content.data ?? {}),
  );
  return () => {
    taps.remove();
    arrivals.remove();
  };
}
