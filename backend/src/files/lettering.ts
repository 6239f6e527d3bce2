import type { PDFDocument, PDFFont, PDFPage, RGB } from '@cantoo/pdf-lib';
import type { create } from 'fontkit';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

export interface Pen {
  font: { main: PDFFont; hanja?: PDFFont };
  size: number;
  color: RGB;
}

/** Pretendard has none of these, and a PDF has no fallback of its own. */
const HANJA = /([\u3400-\u9FFF\uF900-\uFAFF\u{20000}-\u{3FFFF}]+)/u;

const files = new Map<string, Promise<Uint8Array>>();
const parsed = new Map<Uint8Array, ReturnType<typeof create>>();

async function parseFont(name: string) {
  const fontkit = await import('fontkit');
  // `#assets` is mapped in package.json, so it resolves from src/ and dist/ alike.
  const file = await readFile(
    createRequire(import.meta.url).resolve(`#assets/${name}`),
  );
  parsed.set(file, fontkit.create(file));
  return file;
}

/** Parsing a Korean font is most of the work of a PDF, so it is done once, on first use. */
function loadFont(name: string) {
  const file = files.get(name) ?? parseFont(name);
  files.set(name, file);
  return file;
}

/** Embeds the fonts that a document with this text needs. */
export async function embedFonts(pdf: PDFDocument, text: string) {
  pdf.registerFontkit({
    create: (file: Uint8Array) => parsed.get(file) ?? null,
  });
  const embed = async (name: string) =>
    pdf.embedFont(await loadFont(name), {
      subset: true,
      // Pretendard's contextual hyphens and colons would be copied out as private-use characters.
      features: { calt: false },
    });
  const hanja = HANJA.test(text)
    ? await embed('NotoSansKR-Hanja.ttf')
    : undefined;
  return {
    regular: { main: await embed('Pretendard-Regular.otf'), hanja },
    bold: { main: await embed('Pretendard-Bold.otf'), hanja },
  };
}

/** Cuts text where its font changes. */
export const runsOf = (
  text: string,
  { font: { main, hanja = main }, size }: Pen,
) =>
  text
    .split(HANJA)
    .filter(Boolean)
    .map(run => {
      const font = HANJA.test(run) ? hanja : main;
      return { run, font, width: font.widthOfTextAtSize(run, size) };
    });

export const widthOf = (text: string, pen: Pen) =>
  runsOf(text, pen).reduce((sum, { width }) => sum + width, 0);

export function drawText(
  sheet: PDFPage,
  text: string,
  pen: Pen & { x: number; y: number },
) {
  let { x } = pen;
  for (const { run, font, width } of runsOf(text, pen)) {
    sheet.drawText(run, { ...pen, font, x });
    x += width;
  }
}

/** Breaks at spaces, and inside a word only when it is longer than a line. */
export function wrap(text: string, pen: Pen, width: number) {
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
