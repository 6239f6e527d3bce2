import * as z from 'zod';
import {
  newPasswordField,
  parentSchema,
  passwordField,
  signedInSchema,
} from '../auth/schemas';
import { byId, endpoint, listOf, noInput, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { homeSchema } from './home';
import { branchSchema, childInput, childSchema } from './schemas';

export const MAX_CHILDREN = 30;

const consent = z
  .boolean()
  .refine(given => given, field.because('consent_required'));

const nameAndContacts = {
  name: field.line(40),
  phone: field.mobile,
  email: field.blankable(field.email),
};

export const familyApi = {
  signUp: endpoint({
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    summary: 'Register a parent with their children, and sign in',
    input: z.object({
      parent: z.object({
        ...nameAndContacts,
        birthDate: field.typedDay,
        password: newPasswordField,
        termsConsent: consent,
        guardianConsent: consent,
      }),
      children: z
        .array(childInput)
        .min(1, field.because('required'))
        .max(MAX_CHILDREN),
      branchId: field.id,
      deviceName: field.line(80).optional(),
    }),
    output: signedInSchema,
  }),
  branches: endpoint({
    method: 'GET',
    path: '/branches',
    access: 'public',
    summary: 'Branches whose name or district matches',
    input: z.object({ q: field.paragraph(60).optional() }),
    output: listOf(branchSchema),
    offline: true,
  }),
  setBranch: endpoint({
    method: 'PUT',
    path: '/me/branch',
    access: 'user',
    summary: 'Choose the branch whose classes and news are shown',
    input: z.object({ branchId: field.id }),
    output: parentSchema,
  }),
  districts: endpoint({
    method: 'GET',
    path: '/districts',
    access: 'public',
    summary: 'The districts of the branches and their Team classes',
    input: noInput,
    output: listOf(z.string()),
  }),
  children: endpoint({
    method: 'GET',
    path: '/children',
    access: 'user',
    summary: "The caller's children",
    input: noInput,
    output: listOf(childSchema),
    offline: true,
  }),
  addChild: endpoint({
    method: 'POST',
    path: '/children',
    access: 'user',
    summary: 'Add a child, in the grade of the current school year',
    input: childInput,
    output: childSchema,
  }),
  editChild: endpoint({
    method: 'PUT',
    path: '/children/:id',
    access: 'user',
    summary: "Correct a child's details; a grade left out stays as it is",
    input: childInput.partial({ grade: true }).extend(byId.shape),
    output: childSchema,
  }),
  deleteChild: endpoint({
    method: 'DELETE',
    path: '/children/:id',
    access: 'user',
    summary:
      'Delete a child who has no active enrollment, and cancel pending ones',
    input: byId,
    output: noOutput,
  }),
  home: endpoint({
    method: 'GET',
    path: '/home',
    access: 'user',
    summary:
      "Each child's next session, everything owed, and the branch's latest pin",
    input: noInput,
    output: homeSchema,
    offline: true,
  }),
  editAccount: endpoint({
    method: 'PUT',
    path: '/me',
    access: 'user',
    summary:
      "Replace the account's details; a new number or e-mail needs the password",
    input: z.object({
      ...nameAndContacts,
      birthDate: field.blankable(field.typedDay),
      password: field.blankable(passwordField),
    }),
    output: parentSchema,
  }),
  deleteAccount: endpoint({
    method: 'POST',
    path: '/me/deletion',
    access: 'user',
    summary: 'Cancel every plan and enrollment, and erase the account',
    input: z.object({ password: passwordField }),
    output: noOutput,
  }),
};
