import { decodePDFRawStream, PDFDocument, PDFRawStream } from '@cantoo/pdf-lib';
import { drawSlip } from '@hoopbell/backend/files/slip';
import { expect, test } from 'vitest';

async function objectsOf(value, footer = '') {
  const pdf = await PDFDocument.load(
    await drawSlip({
      title: '영수증',
      groups: [[{ label: '자녀', value }]],
      total: { label: '금액', value: '120,000원' },
      footer,
    }),
  );
  return pdf.context
    .enumerateIndirectObjects()
    .map(([, object]) =>
      object instanceof PDFRawStream
        ? Buffer.from(decodePDFRawStream(object).decode())
        : object,
    )
    .join('');
}

test('Hanja has a glyph wherever it stands, in the form that Korean keyboards type too', async () => {
  const objects = await objectsOf('金민준 李瑞娟 \uF9C7', 'HoopBell 江南');
  // The fonts' maps from glyph to character; glyph 0 is the empty box.
  for (const letter of '金민준李瑞娟\uF9C7江南')
    expect(objects).toMatch(
      new RegExp(
        `<(?!0000)\\w{4}> <${letter.codePointAt(0).toString(16)}>`,
        'i',
      ),
    );
});

test('only a slip with Hanja carries its font', async () => {
  expect((await objectsOf('金민준')).includes('NotoSansKR')).toBe(true);
  expect((await objectsOf('김민준')).includes('NotoSansKR')).toBe(false);
});
