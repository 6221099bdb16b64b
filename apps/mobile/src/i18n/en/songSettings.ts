export const songSettings = {};
