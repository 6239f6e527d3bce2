import { absencesScenes } from './absences';
import { attendanceScenes } from './attendance';
import { authScenes } from './auth';
import { booksScenes } from './books';
import { browserScenes } from './browser';
import { classesScenes } from './classes';
import { depositsScenes } from './deposits';
import { enrollmentScenes } from './enrollment';
import { familiesScenes } from './families';
import { guardiansScenes } from './guardians';
import { importsScenes } from './imports';
import { laptopScenes } from './laptop';
import { makeupsScenes } from './makeups';
import { newsScenes } from './news';
import { reportsScenes } from './reports';
import { shuttleScenes } from './shuttle';
import { staffScenes } from './staff';
import { termScenes } from './term';
import { tuitionScenes } from './tuition';

export const scenesByArea = {
  auth: authScenes,
  browser: browserScenes,
  attendance: attendanceScenes,
  absences: absencesScenes,
  shuttle: shuttleScenes,
  classes: classesScenes,
  news: newsScenes,
  makeups: makeupsScenes,
  tuition: tuitionScenes,
  deposits: depositsScenes,
  books: booksScenes,
  enrollment: enrollmentScenes,
  term: termScenes,
  families: familiesScenes,
  imports: importsScenes,
  staff: staffScenes,
  guardians: guardiansScenes,
  reports: reportsScenes,
  laptop: laptopScenes,
};
