export const exportSheet = {};
