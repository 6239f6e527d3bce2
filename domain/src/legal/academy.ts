import * as z from 'zod';
import { endpoint, noInput } from '../core/endpoint';
import * as field from '../core/fields';
import { dialledDigits, readPhone } from '../core/typing';

/** In the order in which the documents show them. */
export const ACADEMY_DETAILS = [
  'businessName',
  'representative',
  'registrationNumber',
  'address',
  'phone',
  'email',
  'privacyOfficer',
] as const;

const readRegistrationNumber = (typed: string) =>
  /^(\d{3})(\d{2})(\d{5})$/.exec(dialledDigits(typed))?.slice(1).join('-');

const detail = z.string().nullable();

const academySchema = z.object({
  businessName: detail,
  representative: detail,
  registrationNumber: detail,
  address: detail,
  phone: detail,
  email: detail,
  privacyOfficer: detail,
  /** An edit that sends it is refused if another owner has saved since. */
  revision: z.string(),
});
export type Academy = z.infer<typeof academySchema>;

/** The details that have been filled in. */
export const givenDetails = (academy: Academy) =>
  ACADEMY_DETAILS.flatMap(name => {
    const value = academy[name];
    return value ? { name, value } : [];
  });

export const academyApi = {
  details: endpoint({
    method: 'GET',
    path: '/academy',
    action: 'public',
    summary:
      "The academy's legal details, as its terms and privacy notice give them",
    input: noInput,
    output: academySchema,
    offline: true,
  }),
  editDetails: endpoint({
    method: 'PUT',
    path: '/academy',
    action: 'academy.manage',
    summary: "Replace the academy's legal details",
    input: z.object({
      businessName: field.blankable(field.line(60)),
      representative: field.blankable(field.line(40)),
      registrationNumber: field.blankable(
        field.typed(readRegistrationNumber, 'bad_registration_number'),
      ),
      address: field.blankable(field.line(120)),
      phone: field.blankable(field.typed(readPhone, 'bad_branch_phone')),
      email: field.blankable(field.email),
      privacyOfficer: field.blankable(field.line(40)),
      revision: field.paragraph(64).optional(),
    }),
    output: academySchema,
  }),
};
