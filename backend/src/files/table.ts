import type { PDFFont, PDFName, PDFPage } from '@cantoo/pdf-lib';
import { setImmediate } from 'node:timers/promises';
import {
  drawText,
  embedFonts,
  type Pen,
  runsOf,
  widthOf,
  wrap,
} from './lettering';

interface Table {
  title: string;
  subtitle: string;
  columns: { heading: string; share: number }[];
  rows: (string | number | null)[][];
  footer: string;
}

// A4 on its side, in points.
const WIDTH = 842;
const HEIGHT = 595;
const MARGIN = 36;
const MEASURE = WIDTH - 2 * MARGIN;
const PADDING = 4;
const LINE = 12;

function kept<K, V>(known: Map<K, V>, key: K, make: () => V) {
  const value = known.get(key) ?? make();
  known.set(key, value);
  return value;
}

/** Draws rows under their headings, on as many numbered pages as they need. Gives base64. */
export async function drawTable(table: Table) {
  const { title, subtitle, columns, rows, footer } = table;
  const {
    PDFDocument,
    rgb,
    degrees,
    drawText: glyphsAt,
  } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.create();
  pdf.setTitle(`HoopBell ${title}`);
  const { regular, bold } = await embedFonts(pdf, JSON.stringify(table));
  const ink = rgb(0.04, 0.04, 0.04);
  const plain = { font: regular, size: 9, color: ink };
  const quiet = { ...plain, color: rgb(0.29, 0.33, 0.39) };
  const unit = MEASURE / columns.reduce((sum, { share }) => sum + share, 0);

  // Shaping text is nearly all the work, and a column repeats itself, so each text is shaped once.
  const shape = (text: string, pen: Pen, width: number) =>
    wrap(text, pen, width).map(line =>
      runsOf(line, pen).map(each => ({
        ...each,
        glyphs: each.font.encodeText(each.run),
      })),
    );
  const shaped = new Map<string, ReturnType<typeof shape>>();
  const upright = { rotate: degrees(0), xSkew: degrees(0), ySkew: degrees(0) };

  function layOut(cells: Table['rows'][number], pen: Pen) {
    let edge = MARGIN;
    const boxes = columns.map(({ share }, index) => {
      const x = edge + PADDING;
      edge += share * unit;
      const text = String(cells[index] ?? '');
      const lines = kept(shaped, `${pen === plain} ${index} ${text}`, () =>
        shape(text, pen, share * unit - 2 * PADDING),
      );
      return { x, lines };
    });
    return {
      boxes,
      pen,
      height:
        Math.max(...boxes.map(box => box.lines.length)) * LINE + 2 * PADDING,
    };
  }

  function draw(
    page: { sheet: PDFPage; y: number; fonts: Map<PDFFont, PDFName> },
    { boxes, pen, height }: ReturnType<typeof layOut>,
  ) {
    for (const { x, lines } of boxes)
      lines.forEach((runs, index) => {
        const at = { x, y: page.y - PADDING - pen.size - index * LINE };
        for (const { glyphs, font, width } of runs) {
          const name = kept(page.fonts, font, () =>
            page.sheet.node.newFontDictionary(font.name, font.ref),
          );
          page.sheet.pushOperators(
            ...glyphsAt(glyphs, { ...pen, ...upright, ...at, font: name }),
          );
          at.x += width;
        }
      });
    const y = (page.y -= height);
    page.sheet.drawLine({
      start: { x: MARGIN, y },
      end: { x: WIDTH - MARGIN, y },
      thickness: 0.3,
      color: quiet.color,
    });
  }

  const headings = layOut(
    columns.map(column => column.heading),
    { ...plain, font: bold, color: rgb(1, 1, 1) },
  );

  function newPage() {
    const sheet = pdf.addPage([WIDTH, HEIGHT]);
    const top = HEIGHT - MARGIN;
    drawText(sheet, title, {
      font: bold,
      size: 18,
      color: rgb(0.01, 0.29, 0.67),
      x: MARGIN,
      y: top - 16,
    });
    drawText(sheet, subtitle, { ...plain, size: 11, x: MARGIN, y: top - 34 });
    const page = { sheet, y: top - 48, fonts: new Map<PDFFont, PDFName>() };
    sheet.drawRectangle({
      x: MARGIN,
      y: page.y - headings.height,
      width: MEASURE,
      height: headings.height,
      color: ink,
    });
    draw(page, headings);
    return page;
  }

  let page = newPage();
  for (const cells of rows) {
    const row = layOut(cells, plain);
    if (page.y - row.height < MARGIN + LINE) page = newPage();
    draw(page, row);
    // A long table must not keep other requests waiting.
    await setImmediate();
  }

  pdf.getPages().forEach((sheet, index, all) => {
    const number = `${index + 1} / ${all.length}`;
    drawText(sheet, footer, { ...quiet, x: MARGIN, y: MARGIN - LINE });
    drawText(sheet, number, {
      ...quiet,
      x: WIDTH - MARGIN - widthOf(number, quiet),
      y: MARGIN - LINE,
    });
  });
  return pdf.saveAsBase64();
}
