export const makeupsApi = {};
