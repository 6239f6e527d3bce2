export const newsScenes = [];
