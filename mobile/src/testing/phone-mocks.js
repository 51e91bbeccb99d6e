// The phone's GPS, task runner and notification centre, which tests drive and inspect through these modules.
jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  ActivityType: { AutomotiveNavigation: 2 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 26.6, longitude: 81.36 } })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  startLocationUpdatesAsync: jest.fn(async () => {}),
  stopLocationUpdatesAsync: jest.fn(async () => {})
}));

jest.mock("expo-task-manager", () => {
  const tasks = new Map();
  return { tasks, defineTask: (name, run) => tasks.set(name, run) };
});

jest.mock("expo-notifications", () => {
  const scheduled = new Map();
  return {
    AndroidImportance: { MAX: 7 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler() {},
    setNotificationChannelAsync: jest.fn(async () => {}),
    getPermissionsAsync: jest.fn(async () => ({ status: "granted", granted: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    scheduleNotificationAsync: jest.fn(async (each) => each.identifier && scheduled.set(each.identifier, each)),
    getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
    cancelScheduledNotificationAsync: async (identifier) => scheduled.delete(identifier)
  };
});
