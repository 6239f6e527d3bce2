import { enrollmentApi } from '@hoopbell/domain';
import { listClasses } from '../services/enrollment/catalog';
import { enroll } from '../services/enrollment/enroll';
import { created, route } from './route';

export const enrollmentRoutes = [
  route(enrollmentApi.classes, listClasses),
  route(enrollmentApi.enroll, enroll, created),
];
