import type { MadeInvitation } from '@hoopbell/domain';

export type MyPageRoutes = {
  BranchPicker: undefined;
  MyFamily: undefined;
  EditAccount: undefined;
  ChildForm: { childId?: string };
  CareNote: { childId: string };
  Guardians: undefined;
  InviteGuardian: { familyId: string };
  InvitationMade: { invitation: MadeInvitation };
  DeleteAccount: undefined;
};
