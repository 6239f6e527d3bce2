import { enrollmentApi } from '@hoopbell/domain';
import { listClasses, readClassToEnroll } from '../flows/enrollment/catalog';
import {
  cancelEnrollment,
  quoteRefund,
  setEndMonth,
} from '../flows/enrollment/ending';
import { enroll } from '../flows/enrollment/enroll';
import { listEnrollments, readEnrollment } from '../flows/enrollment/history';
import { listUnpaidSeats, releaseSeats } from '../flows/enrollment/unpaidSeats';
import { created, route } from './route';

export const enrollmentRoutes = [
  route(enrollmentApi.classes, listClasses),
  route(enrollmentApi.enroll, enroll, created),
  route(enrollmentApi.academyClass, readClassToEnroll),
  route(enrollmentApi.enrollments, listEnrollments),
  route(enrollmentApi.enrollment, readEnrollment),
  route(enrollmentApi.setEndMonth, setEndMonth),
  route(enrollmentApi.refundQuote, quoteRefund),
  route(enrollmentApi.cancel, cancelEnrollment),
  route(enrollmentApi.unpaidSeats, listUnpaidSeats),
  route(enrollmentApi.releaseSeats, releaseSeats),
];
