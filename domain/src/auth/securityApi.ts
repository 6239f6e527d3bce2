import * as z from 'zod';
import { byId, endpoint, listOf, noInput, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { codeSentSchema } from './api';
import {
  channelSchema,
  codeField,
  deviceSchema,
  identifierField,
  newPasswordField,
  parentSchema,
  passwordField,
  phoneProofField,
} from './schemas';

export const securityApi = {
  account: endpoint({
    method: 'GET',
    path: '/me',
    action: 'account.use',
    summary: 'The signed-in account',
    input: noInput,
    output: parentSchema,
  }),
  changeAccount: endpoint({
    method: 'PATCH',
    path: '/me',
    action: 'account.use',
    summary:
      'Change only the details given; a new number or e-mail needs the password',
    input: z
      .object({
        name: field.line(40),
        phone: field.mobile,
        email: field.blankable(field.email),
        birthDate: field.blankable(field.birthDay),
        password: field.blankable(passwordField),
        phoneProof: phoneProofField,
      })
      .partial(),
    output: parentSchema,
  }),
  setLanguage: endpoint({
    method: 'PUT',
    path: '/me/language',
    action: 'account.use',
    summary: 'Choose the language of pushes, texts and e-mail',
    input: z.object({ language: field.language }),
    output: parentSchema,
  }),
  changePassword: endpoint({
    method: 'PUT',
    path: '/me/password',
    action: 'account.use',
    summary: 'Change the password and sign out every other device',
    input: z.object({
      currentPassword: passwordField,
      password: newPasswordField,
    }),
    output: noOutput,
  }),
  requestConfirmation: endpoint({
    method: 'POST',
    path: '/me/channels/:channel/code',
    action: 'account.use',
    summary: "Send a code to the account's own number or e-mail",
    input: z.object({
      channel: channelSchema,
      /** What the screen showed. Refused if the account has replaced it since. */
      address: identifierField.optional(),
    }),
    output: codeSentSchema,
  }),
  confirmChannel: endpoint({
    method: 'POST',
    path: '/me/channels/:channel/confirm',
    action: 'account.use',
    summary: 'Confirm a number or e-mail, so that it can receive sign-in codes',
    input: z.object({ channel: channelSchema, code: codeField }),
    output: parentSchema,
  }),
  devices: endpoint({
    method: 'GET',
    path: '/me/devices',
    action: 'account.use',
    summary: 'The signed-in devices',
    input: noInput,
    output: listOf(deviceSchema),
  }),
  signOutDevice: endpoint({
    method: 'DELETE',
    path: '/me/devices/:id',
    action: 'account.use',
    summary: 'Sign out one device',
    input: byId,
    output: noOutput,
  }),
  signOutOthers: endpoint({
    method: 'DELETE',
    path: '/me/devices',
    action: 'account.use',
    summary: 'Sign out every device but this one',
    input: noInput,
    output: noOutput,
  }),
};
