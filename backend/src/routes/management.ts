import { managementApi } from '@hoopbell/domain';
import { createClass } from '../services/management/classes';
import { created, route } from './route';

export const managementRoutes = [
  route(managementApi.createClass, createClass, created),
];
