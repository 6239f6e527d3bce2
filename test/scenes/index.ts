import { attendanceScenes } from './attendance';
import { authScenes } from './auth';

export const scenesByArea = {
  auth: authScenes,
  attendance: attendanceScenes,
};
