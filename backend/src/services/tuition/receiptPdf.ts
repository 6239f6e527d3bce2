import {
  formats,
  receiptFacts,
  refundable,
  seoulDay,
  tuitionWords,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { readReceipt } from './receipts';
import { drawSlip } from './slip';

export async function exportReceipt(
  context: CallerContext,
  input: { id: string },
) {
  const { language } = context;
  const word = tuitionWords(language);
  const f = formats[language];
  const receipt = await readReceipt(context, input);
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
  const facts = receiptFacts(receipt, language);
  const adjusted = receipt.surplus || refunds.length > 0;

  return {
    name: `hoopbell-receipt-${receipt.number}.pdf`,
    type: 'application/pdf',
    base64: await drawSlip({
      title: word('receipt'),
      groups: adjusted ? [facts, [paid, ...refunds]] : [facts],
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
