import { parsePhoneNumberFromString } from 'libphonenumber-js/core';
import { koreanNumbers } from './koreanNumbers';

/** A Korean mobile number, however it was typed, as 010-1234-5678. */
export function normalizeMobile(typed: string): string | undefined {
  // Numbers copied from a contact card carry invisible direction marks.
  const visible = typed.normalize('NFKC').replace(/[\p{Cf}\s]/gu, '');
  const number = parsePhoneNumberFromString(
    visible,
    { defaultCountry: 'KR', extract: false },
    koreanNumbers,
  );
  if (number?.countryCallingCode !== '82' || number.ext) return undefined;
  const parts = /^(10(?=\d{8})|1[16-9])(\d{3,4})(\d{4})$/.exec(
    number.nationalNumber,
  );
  return parts ? `0${parts.slice(1).join('-')}` : undefined;
}
