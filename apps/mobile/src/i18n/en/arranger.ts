export const arranger = {};
