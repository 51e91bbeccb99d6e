export const profileActions = {};
