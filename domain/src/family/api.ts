import * as z from 'zod';
import {
  newPasswordField,
  parentSchema,
  signedInSchema,
} from '../auth/schemas';
import { endpoint, listOf, noInput } from '../core/endpoint';
import * as field from '../core/fields';
import { branchSchema, childInput, childSchema } from './schemas';

export const MAX_CHILDREN = 30;

const consent = z
  .boolean()
  .refine(given => given, field.because('consent_required'));

export const familyApi = {
  signUp: endpoint({
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    summary: 'Register a parent with their children, and sign in',
    input: z.object({
      parent: z.object({
        name: field.line(40),
        phone: field.mobile,
        birthDate: field.typedDay,
        password: newPasswordField,
        email: field.blankable(field.email),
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
};
