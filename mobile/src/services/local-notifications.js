import * as Notifications from "expo-notifications";

const CHANNEL = "trips";
const REMINDER = "reminder:";

let lastSync = Promise.resolve();

// In front, the app speaks through toasts, so what arrives here is a reminder, which nothing else announces.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false
  })
});

/** A refusal only means that nothing is heard while the app is out of sight. */
export async function allowNotifications(channelName) {
  try {
    const importance = Notifications.AndroidImportance.MAX;
    await Notifications.setNotificationChannelAsync(CHANNEL, { name: channelName, importance });
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  } catch {
    // The toasts and the server's SMS remain.
  }
}

export async function showNotification(body) {
  const notification = { content: { body, sound: true }, trigger: { channelId: CHANNEL } };
  await Notifications.scheduleNotificationAsync(notification).catch(() => {});
}

async function replaceReminders(reminders) {
  const wanted = new Map(reminders.map((each) => [`${REMINDER}${each.id}:${each.at}:${each.body}`, each]));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(REMINDER) && !wanted.delete(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const [identifier, { at, body }] of wanted) {
    const trigger = { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL };
    await Notifications.scheduleNotificationAsync({ identifier, content: { body, sound: true }, trigger });
  }
}

/** Makes `reminders` (`id`, `body`, and `at` by the phone's clock) the only ones that are set. */
export function setReminders(reminders) {
  lastSync = lastSync.then(() => replaceReminders(reminders)).catch(() => {});
  return lastSync;
}
