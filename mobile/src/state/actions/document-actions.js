export const documentActions = {};
