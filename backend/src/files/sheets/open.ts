import { type ParsingOptions, read, set_cptable } from '@e965/xlsx';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { type ReadLimits, Refusal } from './jobs';

/** `raw` keeps a text file's 010… and 03/04/2016 as they were written. */
const OPTIONS: ParsingOptions = {
  raw: true,
  dense: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

const startsWith = (bytes: Buffer, hex: string) =>
  bytes.toString('hex', 0, hex.length / 2) === hex;
const isZip = (bytes: Buffer) => startsWith(bytes, '504b0304');
/** An xls, or any workbook that has a password. */
const isCompound = (bytes: Buffer) => startsWith(bytes, 'd0cf11e0');

/** Deflate packs about a thousand to one at most, so a piece this long is safe to unpack. */
const PIECE_BYTES = 8192;

/** The same archive with nothing compressed. What comes out is counted, since a zip can lie about its sizes. */
function unpacked(zip: Buffer, limits: ReadLimits) {
  const files: Record<string, Uint8Array> = {};
  let size = 0;
  const unzip = new Unzip(file => {
    const parts: Uint8Array[] = [];
    file.ondata = (error, part, last) => {
      if (error) throw error;
      size += part.length;
      if (size > limits.unpackedBytes) throw new Refusal('file_too_dense');
      parts.push(part);
      if (last) files[file.name] = Buffer.concat(parts);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < zip.length; at += PIECE_BYTES)
    unzip.push(
      zip.subarray(at, at + PIECE_BYTES),
      at + PIECE_BYTES >= zip.length,
    );
  return Buffer.from(zipSync(files, { level: 0 }));
}

async function unlocked(bytes: Buffer, password?: string) {
  const { default: office } = await import('officecrypto-tool');
  if (!office.isEncrypted(bytes)) return bytes;
  if (!password) throw new Refusal('file_locked');
  return office.decrypt(bytes, { password }).catch(() => {
    throw new Refusal('wrong_file_password');
  });
}

const ENCODINGS = [
  'ASCII',
  'UTF-8',
  'UTF-8-SIG',
  'CP949',
  'UTF-16',
  'UTF-16LE',
  'UTF-16BE',
];

async function textOf(bytes: Buffer) {
  const [{ detect }, { default: iconv }] = await Promise.all([
    import('jschardet'),
    import('iconv-lite'),
  ]);
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  if (!encoding) throw new Refusal('not_a_spreadsheet');
  return iconv.decode(bytes, encoding.replace(/-SIG$/i, ''));
}

/** A cell may hold line breaks, so only this many lines for each row prove that there are too many. */
const LINES_PER_ROW = 5;

/** The library takes a quotation mark as one only directly after the separator, and would split `a, "b, c"` in three. */
const withQuotesAtSeparators = (text: string) =>
  text.replace(/("[^"]*")|([,;]) +(?=")/g, '$1$2');

async function openText(bytes: Buffer, limits: ReadLimits) {
  const text = await textOf(bytes);
  const isMarkup = /^\s*</.test(text);
  const lines = isMarkup ? 0 : (text.match(/[^\s,;"].*/g)?.length ?? 0);
  if (lines > limits.rows * LINES_PER_ROW) throw new Refusal('too_many_rows');
  return read(isMarkup ? text : withQuotesAtSeparators(text), {
    ...OPTIONS,
    type: 'string',
  });
}

/** Goes by what the bytes are, since banks name an HTML page .xls. */
export async function openWorkbook(
  sent: Buffer,
  password: string | undefined,
  limits: ReadLimits,
) {
  const bytes = isCompound(sent) ? await unlocked(sent, password) : sent;
  if (isZip(bytes)) return read(unpacked(bytes, limits), { ...OPTIONS });
  if (!isCompound(bytes)) return openText(bytes, limits);
  set_cptable(await import('@e965/xlsx/dist/cpexcel.full.mjs'));
  return read(bytes, { ...OPTIONS });
}
