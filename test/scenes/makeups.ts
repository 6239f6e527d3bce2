export const makeupsScenes = [];
