export const makeupsAccess = {};
