import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const childrenScreens: ScreenGroup = {
  Children: onDemand(
    async () => (await import('./ChildrenScreen')).ChildrenScreen,
  ),
  NewFamily: onDemand(
    async () => (await import('./NewFamilyScreen')).NewFamilyScreen,
  ),
  DeskEnroll: onDemand(
    async () => (await import('./DeskEnrollScreen')).DeskEnrollScreen,
    'familyId',
  ),
  CorrectContact: onDemand(
    async () => (await import('./CorrectContactScreen')).CorrectContactScreen,
    'familyId',
  ),
  CorrectChild: onDemand(
    async () => (await import('./CorrectChildScreen')).CorrectChildScreen,
    'familyId',
    'childId',
  ),
};
