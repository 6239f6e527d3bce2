export const managementScenes = [];
