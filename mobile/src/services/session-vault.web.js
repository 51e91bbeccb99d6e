const KEY = "v1.session";

// Each browser tab has its own session, which survives a reload and ends with the tab.
export const sessionVault = {
  read: async () => JSON.parse(sessionStorage.getItem(KEY)),
  write: async (session) => sessionStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => sessionStorage.removeItem(KEY)
};
