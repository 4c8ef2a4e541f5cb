import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Notifier } from '../notifier';

const CHANNEL = 'reminders';

export const phoneNotifier: Notifier = {
  permission: async () => (await Notifications.getPermissionsAsync()).status,
  async askPermission() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  openSettings: () => Linking.openSettings(),
  async nameChannel(name) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  },
  scheduled: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  async schedule({ id, at, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  onTap(listener) {
    function take(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    take(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
