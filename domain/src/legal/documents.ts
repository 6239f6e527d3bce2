import { CLAUSES } from './text';

export type LegalDocument = keyof typeof CLAUSES;

/** A document's clauses, as keys of LEGAL_TEXT. It speaks of cards only where they are taken. */
export const clausesOf = (document: LegalDocument, takesCards: boolean) =>
  CLAUSES[document].map(heading => ({
    heading,
    paragraphs: [
      `${heading}Text` as const,
      ...(takesCards && (heading === 'tuition' || heading === 'stored')
        ? [`${heading}WithCards` as const]
        : []),
    ],
  }));
