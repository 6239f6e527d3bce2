import { careApi } from '@hoopbell/domain';
import {
  listCareNotes,
  readCareNote,
  saveCareNote,
} from '../services/care/notes';
import { route } from './route';

export const careRoutes = [
  route(careApi.ofDay, listCareNotes),
  route(careApi.note, readCareNote),
  route(careApi.save, saveCareNote),
];
