import {
  formats,
  Problem,
  receiptFacts,
  receiptLines,
  refundable,
  seoulDay,
  signedAmount,
  tuitionWords,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { drawSlip } from '../../files/slip';
import { spend } from '../../limits/throttle';
import { RECEIPT_PDFS } from './limits';
import { readReceipt } from './receipts';

export async function exportReceipt(
  context: CallerContext,
  input: { id: string },
) {
  const { language } = context;
  const word = tuitionWords(language);
  const f = formats[language];
  const receipt = await readReceipt(context, input);
  if (receipt.undone) throw new Problem('already_undone');
  await spend(context, RECEIPT_PDFS, context.caller.id);
  const paid = { label: word('amount'), value: f.won(receipt.amount) };
  const left = {
    label: word(receipt.surplus ? 'refundOwed' : 'net'),
    value: f.won(refundable(receipt)),
  };
  const refunds = receipt.refunds.map(({ amount, reason, createdAt }) => ({
    label: [word('refund'), f.fullDate(seoulDay(createdAt)), reason]
      .filter(Boolean)
      .join(' · '),
    value: `−${f.won(amount)}`,
  }));
  const groups = [
    receiptFacts(receipt, language),
    receiptLines(receipt, language).map(({ label, amount }) => ({
      label,
      value: signedAmount(amount, language),
    })),
  ].filter(group => group.length > 0);
  const adjusted = receipt.surplus || refunds.length > 0;

  return {
    name: `hoopbell-receipt-${receipt.number}.pdf`,
    type: 'application/pdf',
    base64: await drawSlip({
      title: word('receipt'),
      groups: adjusted ? [...groups, [paid, ...refunds]] : groups,
      total: adjusted ? left : paid,
      footer: [
        `HoopBell ${receipt.branchName}`,
        receipt.branchAddress,
        receipt.branchPhone,
      ]
        .filter(Boolean)
        .join(' · '),
    }),
  };
}
