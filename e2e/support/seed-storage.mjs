// Runs in the page before the app, and only once, so that a reload does not undo a sign-out or a change of language.
export function seedStorage({ session, language }) {
  if (location.protocol !== "http:" || sessionStorage.getItem("seeded")) return;
  sessionStorage.setItem("seeded", "true");
  if (session) sessionStorage.setItem("v1.session", JSON.stringify(session));
  if (language) localStorage.setItem("v1.phone.language", JSON.stringify(language));
}
