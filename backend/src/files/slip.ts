import { drawText, embedFonts, type Pen, widthOf, wrap } from './lettering';

interface Line {
  label: string;
  value: string;
}

interface Slip {
  paper?: keyof typeof PAPERS;
  title: string;
  /** A rule is drawn under each group. */
  groups: Line[][];
  total: Line;
  footer: string;
}

// In points.
const PAPERS = { A5: [420, 595], A4: [595, 842] } as const;
const MARGIN = 36;
const BAND = 84;
const GAP = 10;
const LEADING = 1.4;

/** Draws labelled lines under the wordmark, on as many pages as they need. Gives base64. */
export async function drawSlip(slip: Slip) {
  const { paper = 'A5', title, groups, total, footer } = slip;
  const [pageWidth, pageHeight] = PAPERS[paper];
  const measure = pageWidth - 2 * MARGIN;
  // Loaded on first use, as most of a server's life passes without a PDF.
  const { PDFDocument, rgb } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.create();
  pdf.setTitle(`HoopBell ${title}`);
  const { regular, bold } = await embedFonts(pdf, JSON.stringify(slip));
  const ink = rgb(0.04, 0.04, 0.04);
  const quiet = { font: regular, size: 11, color: rgb(0.29, 0.33, 0.39) };
  const strong = { font: bold, size: 11, color: ink };
  const reversed = { font: bold, size: 22, color: rgb(1, 1, 1) };

  function newPage() {
    const sheet = pdf.addPage([pageWidth, pageHeight]);
    const band = { x: 0, y: pageHeight - BAND, width: pageWidth };
    sheet.drawRectangle({
      ...band,
      height: BAND,
      color: rgb(0.01, 0.29, 0.67),
    });
    sheet.drawRectangle({ ...band, height: 4, color: rgb(0.98, 0.45, 0.11) });
    const heading = { ...reversed, y: band.y + 34 };
    drawText(sheet, 'HoopBell', { ...heading, x: MARGIN });
    drawText(sheet, title, {
      ...heading,
      x: pageWidth - MARGIN - widthOf(title, reversed),
    });
    return { sheet, y: band.y - 3 * GAP };
  }
  let page = newPage();

  function write({ label, value }: Line, left: Pen, right: Pen) {
    const valueWidth = Math.min(widthOf(value, right), measure * 0.7);
    const labels = wrap(label, left, measure - valueWidth - GAP);
    const values = wrap(value, right, valueWidth);
    const step = right.size * LEADING;
    const height = Math.max(labels.length, values.length) * step;
    if (page.y - height < MARGIN) page = newPage();
    const baseline = (index: number) => page.y - right.size - index * step;
    labels.forEach((text, index) =>
      drawText(page.sheet, text, { ...left, x: MARGIN, y: baseline(index) }),
    );
    values.forEach((text, index) =>
      drawText(page.sheet, text, {
        ...right,
        x: pageWidth - MARGIN - widthOf(text, right),
        y: baseline(index),
      }),
    );
    page.y -= height + GAP;
  }

  function rule(thickness: number) {
    const { sheet, y } = page;
    sheet.drawLine({
      start: { x: MARGIN, y },
      end: { x: pageWidth - MARGIN, y },
      thickness,
      color: ink,
    });
    page.y -= GAP + thickness;
  }

  for (const group of groups) {
    for (const line of group) write(line, quiet, strong);
    rule(group === groups.at(-1) ? 2 : 0.3);
  }
  write(total, { ...strong, size: 13 }, { ...strong, size: 22 });
  rule(0.3);
  write({ label: footer, value: '' }, { ...quiet, size: 9 }, quiet);
  return pdf.saveAsBase64();
}
