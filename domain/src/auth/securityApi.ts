import * as z from 'zod';
import { byId, endpoint, listOf, noInput, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { codeSentSchema } from './api';
import {
  channelSchema,
  codeField,
  deviceSchema,
  newPasswordField,
  parentSchema,
  passwordField,
} from './schemas';

export const securityApi = {
  account: endpoint({
    method: 'GET',
    path: '/me',
    access: 'user',
    summary: 'The signed-in account',
    input: noInput,
    output: parentSchema,
  }),
  setLanguage: endpoint({
    method: 'PUT',
    path: '/me/language',
    access: 'user',
    summary: 'Choose the language of pushes, texts and e-mail',
    input: z.object({ language: field.language }),
    output: parentSchema,
  }),
  changePassword: endpoint({
    method: 'PUT',
    path: '/me/password',
    access: 'user',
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
    access: 'user',
    summary: "Send a code to the account's own number or e-mail",
    input: z.object({ channel: channelSchema }),
    output: codeSentSchema,
  }),
  confirmChannel: endpoint({
    method: 'POST',
    path: '/me/channels/:channel/confirm',
    access: 'user',
    summary: 'Confirm a number or e-mail, so that it can receive sign-in codes',
    input: z.object({ channel: channelSchema, code: codeField }),
    output: parentSchema,
  }),
  devices: endpoint({
    method: 'GET',
    path: '/me/devices',
    access: 'user',
    summary: 'The signed-in devices',
    input: noInput,
    output: listOf(deviceSchema),
  }),
  signOutDevice: endpoint({
    method: 'DELETE',
    path: '/me/devices/:id',
    access: 'user',
    summary: 'Sign out one device',
    input: byId,
    output: noOutput,
  }),
  signOutOthers: endpoint({
    method: 'DELETE',
    path: '/me/devices',
    access: 'user',
    summary: 'Sign out every device but this one',
    input: noInput,
    output: noOutput,
  }),
};
