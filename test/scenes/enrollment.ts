export const enrollmentScenes = [];
