export const familyScenes = [];
