import type { PDFFont, RGB } from '@cantoo/pdf-lib';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

interface Line {
  label: string;
  value: string;
}

interface Slip {
  title: string;
  /** A rule is drawn under each group. */
  groups: Line[][];
  total: Line;
  footer: string;
}

interface Pen {
  font: PDFFont;
  size: number;
  color: RGB;
}

// A5, in points.
const WIDTH = 420;
const HEIGHT = 595;
const MARGIN = 36;
const BAND = 84;
const MEASURE = WIDTH - 2 * MARGIN;
const GAP = 10;
const LEADING = 1.4;

/** Parsing a Korean font is most of the work of a PDF, so it is done once, on first use. */
async function loadFonts() {
  const { create } = await import('fontkit');
  // `#assets` is mapped in package.json, so it resolves from src/ and dist/ alike.
  const read = (weight: string) =>
    readFile(
      createRequire(import.meta.url).resolve(
        `#assets/Pretendard-${weight}.otf`,
      ),
    );
  const files = { regular: await read('Regular'), bold: await read('Bold') };
  const parsed = new Map<Uint8Array, ReturnType<typeof create>>(
    Object.values(files).map(file => [file, create(file)]),
  );
  return { files, create: (file: Uint8Array) => parsed.get(file) ?? null };
}
let loadedFonts: ReturnType<typeof loadFonts> | undefined;

const widthOf = (text: string, { font, size }: Pen) =>
  font.widthOfTextAtSize(text, size);

/** Breaks at spaces, and inside a word only when it is longer than a line. */
function wrap(text: string, pen: Pen, width: number) {
  const pieces = text
    .split(/(?<= )/)
    .flatMap(word => (widthOf(word, pen) > width ? [...word] : word));
  const lines = [''];
  for (const piece of pieces) {
    const fits = widthOf((lines.at(-1) + piece).trimEnd(), pen) <= width;
    lines.push(fits ? lines.pop() + piece : piece);
  }
  return lines.map(line => line.trimEnd());
}

/** Draws labelled lines under the wordmark, on as many pages as they need. Gives base64. */
export async function drawSlip({ title, groups, total, footer }: Slip) {
  // Loaded on first use, as most of a server's life passes without a PDF.
  const { PDFDocument, rgb } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.create();
  const fonts = await (loadedFonts ??= loadFonts());
  pdf.registerFontkit(fonts);
  pdf.setTitle(`HoopBell ${title}`);
  const embed = (file: Uint8Array) =>
    pdf.embedFont(file, {
      subset: true,
      // Pretendard's contextual hyphens and colons would be copied out as private-use characters.
      features: { calt: false },
    });
  const regular = await embed(fonts.files.regular);
  const bold = await embed(fonts.files.bold);
  const ink = rgb(0.04, 0.04, 0.04);
  const quiet = { font: regular, size: 11, color: rgb(0.29, 0.33, 0.39) };
  const strong = { font: bold, size: 11, color: ink };
  const reversed = { font: bold, size: 22, color: rgb(1, 1, 1) };

  function newPage() {
    const sheet = pdf.addPage([WIDTH, HEIGHT]);
    const band = { x: 0, y: HEIGHT - BAND, width: WIDTH };
    sheet.drawRectangle({
      ...band,
      height: BAND,
      color: rgb(0.01, 0.29, 0.67),
    });
    sheet.drawRectangle({ ...band, height: 4, color: rgb(0.98, 0.45, 0.11) });
    const heading = { ...reversed, y: band.y + 34 };
    sheet.drawText('HoopBell', { ...heading, x: MARGIN });
    sheet.drawText(title, {
      ...heading,
      x: WIDTH - MARGIN - widthOf(title, reversed),
    });
    return { sheet, y: band.y - 3 * GAP };
  }
  let page = newPage();

  function write({ label, value }: Line, left: Pen, right: Pen) {
    const valueWidth = Math.min(widthOf(value, right), MEASURE * 0.7);
    const labels = wrap(label, left, MEASURE - valueWidth - GAP);
    const values = wrap(value, right, valueWidth);
    const step = right.size * LEADING;
    const height = Math.max(labels.length, values.length) * step;
    if (page.y - height < MARGIN) page = newPage();
    const baseline = (index: number) => page.y - right.size - index * step;
    labels.forEach((text, index) =>
      page.sheet.drawText(text, { ...left, x: MARGIN, y: baseline(index) }),
    );
    values.forEach((text, index) =>
      page.sheet.drawText(text, {
        ...right,
        x: WIDTH - MARGIN - widthOf(text, right),
        y: baseline(index),
      }),
    );
    page.y -= height + GAP;
  }

  function rule(thickness: number) {
    const { sheet, y } = page;
    sheet.drawLine({
      start: { x: MARGIN, y },
      end: { x: WIDTH - MARGIN, y },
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
