export const tuitionScenes = [];
