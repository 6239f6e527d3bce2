import { z } from 'zod';
import { byId, endpoint, listOf, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { firstMonthSchema, sharedFileSchema } from '../tuition/schemas';
import { childInput, childSchema, genderSchema } from './schemas';
import { MAX_CHILDREN } from './signUp';

/** How far a child's family has come with the app. */
export const JOIN_STATES = ['joined', 'invited', 'not_invited'] as const;
export type JoinState = (typeof JOIN_STATES)[number];

/** The desk needs only a name and a grade. */
export const deskChildInput = childInput.extend({
  birthDate: field.blankable(field.birthDay),
  gender: genderSchema.nullish(),
  school: field.blankable(childInput.shape.school),
  district: field.blankable(childInput.shape.district),
});

const contact = {
  /** The guardian's. Left out, the family is called after its child. */
  name: field.blankable(field.line(40)),
  phone: field.mobile,
  /** The manager says that the family which has this number already is this very one. */
  sameFamily: z.boolean().optional(),
};

export const listedChildSchema = childSchema.extend({
  guardianName: z.string(),
  phone: z.string(),
  joinState: z.enum(JOIN_STATES),
  classIds: z.array(field.id),
});
export type ListedChild = z.infer<typeof listedChildSchema>;

/** What a child is to a branch, the closest first. */
export const CHILD_TIES = ['seated', 'former', 'entered', 'waiting'] as const;

const foundChildSchema = childSchema
  .pick({ id: true, familyId: true, name: true, grade: true })
  .extend({
    branchId: field.id,
    tie: z.enum(CHILD_TIES),
    classTitles: z.array(z.string()),
    /** A class in whose line the child stands. */
    waitsFor: field.id.nullable(),
    owed: z.int(),
    /** The guardian who matched, or else the first. */
    contact: z.object({ name: z.string(), phone: z.string() }),
  });
export type FoundChild = z.infer<typeof foundChildSchema>;

const childrenFilter = byId.extend({
  q: field.paragraph(60).optional(),
  classId: field.id.optional(),
  joinState: z.enum(JOIN_STATES).optional(),
});

const holderOfNumber = z.object({
  name: z.string(),
  childNames: z.array(z.string()),
  /** The family's other guardians. */
  sharedWith: z.array(z.string()),
  confirmed: z.boolean(),
});

export const deskApi = {
  children: endpoint({
    method: 'GET',
    path: '/branches/:id/children',
    action: 'families.manage',
    summary: "A branch's children, and whether each one's family has joined",
    input: childrenFilter.extend({ cursor: field.id.optional() }),
    output: listOf(listedChildSchema),
  }),
  find: endpoint({
    method: 'GET',
    path: '/branches/:id/children/search',
    action: 'families.manage',
    summary:
      "The first children, present, former or waiting, found by name or by any guardian's name or number",
    input: byId.extend({
      q: field.paragraph(60),
      /** After this branch, the others that the caller manages. */
      allBranches: z.union([z.boolean(), z.stringbool()]).default(false),
    }),
    output: listOf(foundChildSchema).extend({ total: z.int() }),
  }),
  childCounts: endpoint({
    method: 'GET',
    path: '/branches/:id/children/counts',
    action: 'families.manage',
    summary:
      'How many of those children, and of their families, have joined, are invited or are neither',
    input: childrenFilter.omit({ joinState: true }),
    output: listOf(
      z.object({
        joinState: z.enum(JOIN_STATES),
        children: z.int(),
        families: z.int(),
      }),
    ),
  }),
  childrenFile: endpoint({
    method: 'GET',
    path: '/branches/:id/children/xlsx',
    action: 'families.manage',
    summary: 'Those children as an xlsx, which can be imported again',
    input: childrenFilter,
    output: sharedFileSchema,
  }),
  invitationsFile: endpoint({
    method: 'POST',
    path: '/branches/:id/family-invitations',
    action: 'families.manage',
    summary:
      "Invite those children's families that have not joined, in place of any open invitation, and give the numbers and messages as an xlsx",
    input: childrenFilter.extend({
      /** Where the app reaches this server, for the links of one that has no PUBLIC_URL. */
      serverUrl: z
        .url({ protocol: /^https?$/ })
        .max(200)
        .optional(),
    }),
    output: sharedFileSchema.extend({ families: z.int() }),
  }),
  numberHolder: endpoint({
    method: 'GET',
    path: '/branches/:id/number-holder',
    action: 'families.manage',
    summary:
      'The `family` that children entered under a number would join, or else an `account` that has the number unconfirmed or shares its family with other guardians',
    input: byId.extend({ phone: field.mobile }),
    output: z.object({
      family: holderOfNumber.optional(),
      account: holderOfNumber.optional(),
    }),
  }),
  addFamily: endpoint({
    method: 'POST',
    path: '/branches/:id/families',
    action: 'families.manage',
    summary:
      'Enter a family at the desk, or add children to the one that has this number; a child who is there already is not made again',
    input: byId.extend({
      ...contact,
      /** Which family is meant, if the number belongs to several. */
      familyId: field.id.optional(),
      children: z
        .array(deskChildInput)
        .min(1, field.because('required'))
        .max(MAX_CHILDREN),
      /** Records that the guardian has consented. */
      consent: z
        .boolean()
        .refine(given => given, field.because('desk_consent_required'))
        .optional(),
    }),
    output: z.object({ id: field.id, children: z.array(childSchema) }),
  }),
  prices: endpoint({
    method: 'GET',
    path: '/children/:id/prices',
    action: 'families.manage',
    summary:
      'What each month that a class can be started in would cost a child whom the desk enrolls now',
    input: byId.extend({ classId: field.id }),
    output: listOf(firstMonthSchema),
  }),
  correctContact: endpoint({
    method: 'PUT',
    path: '/families/:id/contact',
    action: 'families.manage',
    summary:
      'Correct the name and number of a family that has not joined; a new number revokes its invitation',
    input: byId.extend({
      ...contact,
      consent: z.boolean().optional(),
      /** The number that the form showed. */
      shownPhone: z.string().max(20).optional(),
    }),
    output: z.object({ id: field.id }),
  }),
  correctChild: endpoint({
    method: 'PUT',
    path: '/children/:id/entry',
    action: 'families.manage',
    summary:
      'Correct what the desk entered about a child; of details that a guardian has saved, only a missing one can be filled in. A field left out stays as it is',
    input: deskChildInput.partial().extend(byId.shape),
    output: childSchema,
  }),
  removeChild: endpoint({
    method: 'DELETE',
    path: '/children/:id/entry',
    action: 'families.manage',
    summary:
      "Remove a child whom the desk entered and who has no seat and no open money; the last one takes an unjoined family's name and number along",
    input: byId,
    output: noOutput,
  }),
};
