import { attendanceScenes } from './attendance';
import { authScenes } from './auth';
import { enrollmentScenes } from './enrollment';
import { familyScenes } from './family';
import { makeupsScenes } from './makeups';
import { managementScenes } from './management';
import { newsScenes } from './news';
import { tuitionScenes } from './tuition';

export const scenesByArea = {
  auth: authScenes,
  attendance: attendanceScenes,
  management: managementScenes,
  news: newsScenes,
  makeups: makeupsScenes,
  tuition: tuitionScenes,
  enrollment: enrollmentScenes,
  family: familyScenes,
};
