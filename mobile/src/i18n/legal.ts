import { LEGAL_TEXT } from '@hoopbell/domain';
import { strings } from '.';

/** The words are in domain/src/legal/text.ts, which the public pages read too. */
export const legalText = strings('legal', LEGAL_TEXT);
