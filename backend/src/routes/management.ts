import { managementApi } from '@hoopbell/domain';
import { createClass } from '../services/management/classes';
import { editDetails, readDetails } from '../services/management/details';
import { created, route } from './route';

export const managementRoutes = [
  route(managementApi.createClass, createClass, created),
  route(managementApi.details, readDetails),
  route(managementApi.editDetails, editDetails),
];
