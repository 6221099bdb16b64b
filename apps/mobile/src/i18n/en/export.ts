export const exportText = {};
