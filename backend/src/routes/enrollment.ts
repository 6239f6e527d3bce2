import { enrollmentApi } from '@hoopbell/domain';
import { listClasses, readOffer } from '../services/enrollment/catalog';
import { cancelEnrollment, setEndMonth } from '../services/enrollment/ending';
import { enroll } from '../services/enrollment/enroll';
import {
  listEnrollments,
  readEnrollment,
} from '../services/enrollment/history';
import { created, route } from './route';

export const enrollmentRoutes = [
  route(enrollmentApi.classes, listClasses),
  route(enrollmentApi.enroll, enroll, created),
  route(enrollmentApi.offer, readOffer),
  route(enrollmentApi.enrollments, listEnrollments),
  route(enrollmentApi.enrollment, readEnrollment),
  route(enrollmentApi.setEndMonth, setEndMonth),
  route(enrollmentApi.cancel, cancelEnrollment),
];
