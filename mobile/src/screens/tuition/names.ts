import {
  distinctChildName,
  type Formats,
  formats,
  type InvoiceEntry,
  type Language,
  type Payment,
  tuitionWords,
} from '@hoopbell/domain';

/** "Minjun · Tigers · January" */
export const namesOf = (
  {
    childName,
    classTitle,
    namesakeHint = null,
  }: { childName: string; classTitle: string; namesakeHint?: string | null },
  ...more: string[]
) =>
  [distinctChildName({ childName, namesakeHint }), classTitle, ...more].join(
    ' · ',
  );

/** What a payment was for. */
export const namesOfPayment = (payment: Payment, language: Language) =>
  payment.paidAheadFor
    ? `${payment.paidAheadFor} · ${tuitionWords(language)('paidAhead')}`
    : namesOf(payment, formats[language].month(payment.month));

type NamedInvoice = Pick<InvoiceEntry, 'childName' | 'classTitle' | 'month'>;

export const distinct = (texts: string[]) => [...new Set(texts)].join(', ');

/** One invoice in full, or several as "Minjun, Seoyeon · January". */
export function namesOfAll(invoices: NamedInvoice[], f: Formats) {
  const months = distinct(invoices.map(({ month }) => f.month(month)));
  const [first, ...others] = invoices;
  return first && others.length === 0
    ? namesOf(first, months)
    : `${distinct(invoices.map(each => each.childName))} · ${months}`;
}
