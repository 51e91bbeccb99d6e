// A page cannot wake itself, so on the web the toasts and the server's SMS do this work.
export async function allowNotifications() {}

export async function showNotification() {}

export async function setReminders() {}
