import * as z from 'zod';
import { parentSchema, passwordField, signedInSchema } from '../auth/schemas';
import { byId, endpoint, listOf, noInput, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { deletionSchema, shownDeletionSchema } from './deletion';
import { directoryApi } from './directory';
import { homeSchema } from './home';
import { childInput, childSchema, misfitSchema } from './schemas';
import { nameAndContacts, signUpInput } from './signUp';

export const familiesApi = {
  ...directoryApi,
  signUp: endpoint({
    method: 'POST',
    path: '/auth/signup',
    action: 'public',
    summary:
      'Register a parent with their children, or anyone with an invitation, and sign in',
    input: signUpInput,
    output: signedInSchema,
  }),
  setBranch: endpoint({
    method: 'PUT',
    path: '/me/branch',
    action: 'account.use',
    summary: 'Choose the branch whose classes and news are shown',
    input: z.object({ branchId: field.id }),
    output: parentSchema,
  }),
  children: endpoint({
    method: 'GET',
    path: '/children',
    action: 'family.read',
    summary: "The caller's children",
    input: noInput,
    output: listOf(childSchema),
    offline: true,
  }),
  addChild: endpoint({
    method: 'POST',
    path: '/children',
    action: 'family.edit',
    summary: 'Add a child, in the grade of the current school year',
    input: childInput.extend({
      /** By default the caller's oldest, or a new one if they may edit none. */
      familyId: field.id.optional(),
    }),
    output: childSchema,
  }),
  editChild: endpoint({
    method: 'PUT',
    path: '/children/:id',
    action: 'family.edit',
    summary: "Correct a child's details; a field left out stays as it is",
    input: childInput.partial().extend({
      ...byId.shape,
      /** When given, an edit that breaks the rule of any other class of the child's is refused. */
      acceptedMisfits: z
        .array(misfitSchema.omit({ classTitle: true }))
        .max(100)
        .optional(),
    }),
    output: childSchema,
  }),
  childDeletion: endpoint({
    method: 'GET',
    path: '/children/:id/deletion',
    action: 'family.edit',
    summary: 'What deleting a child would cancel, and leave owed',
    input: byId,
    output: deletionSchema,
  }),
  deleteChild: endpoint({
    method: 'DELETE',
    path: '/children/:id',
    action: 'family.edit',
    summary:
      'Delete a child who has no active enrollment, and cancel pending ones',
    input: byId.extend({ shown: shownDeletionSchema.optional() }),
    output: noOutput,
  }),
  home: endpoint({
    method: 'GET',
    path: '/home',
    action: 'family.read',
    summary:
      "Each child's next session, everything owed, and the branch's latest pin",
    input: noInput,
    output: homeSchema,
    offline: true,
  }),
  editAccount: endpoint({
    method: 'PUT',
    path: '/me',
    action: 'account.use',
    summary:
      "Replace the account's details; a new number or e-mail needs the password",
    input: z.object({
      ...nameAndContacts,
      birthDate: field.blankable(field.birthDay),
      password: field.blankable(passwordField),
    }),
    output: parentSchema,
  }),
  accountDeletion: endpoint({
    method: 'GET',
    path: '/me/deletion',
    action: 'account.use',
    summary: 'What deleting the account would cancel, and leave owed',
    input: noInput,
    output: deletionSchema,
  }),
  deleteAccount: endpoint({
    method: 'POST',
    path: '/me/deletion',
    action: 'account.use',
    summary:
      'Cancel its subscriptions, delete the children who have no other full guardian, and erase the account but for what its debts need',
    input: z.object({
      password: passwordField,
      shown: shownDeletionSchema.optional(),
    }),
    output: noOutput,
  }),
};
