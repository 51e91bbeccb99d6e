export const paymentActions = {};
