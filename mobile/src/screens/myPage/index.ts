import type { ScreenGroup } from '../../navigation/routes';
import { InvitationScreen } from '../signUp/InvitationScreen';
import { onDemand } from '../system/onDemand';

export const myPageScreens: ScreenGroup = {
  BranchPicker: onDemand(
    async () =>
      (await import('../branches/BranchPickerScreen')).BranchPickerScreen,
  ),
  EditAccount: onDemand(
    async () => (await import('./EditAccountScreen')).EditAccountScreen,
  ),
  ChildForm: onDemand(
    async () => (await import('./ChildFormScreen')).ChildFormScreen,
  ),
  CareNote: onDemand(
    async () => (await import('../care/CareNoteScreen')).CareNoteScreen,
    'childId',
  ),
  Guardians: onDemand(
    async () => (await import('../guardians/GuardiansScreen')).GuardiansScreen,
  ),
  InviteGuardian: onDemand(
    async () =>
      (await import('../guardians/InviteGuardianScreen')).InviteGuardianScreen,
    'familyId',
  ),
  InvitationMade: onDemand(
    async () =>
      (await import('../invitations/InvitationMadeScreen'))
        .InvitationMadeScreen,
    'invitation',
  ),
  Invitation: InvitationScreen,
  DeleteAccount: onDemand(
    async () => (await import('./DeleteAccountScreen')).DeleteAccountScreen,
  ),
  Legal: onDemand(
    async () => (await import('../signUp/LegalScreen')).LegalScreen,
    'document',
  ),
};
