import { z } from 'zod';

export const MEGABYTE = 1024 * 1024;

/** What any spreadsheet sent to the server must stay within. */
export const SHEET_LIMITS = {
  megabytes: 5,
  unpackedMegabytes: 25,
  rows: 10_000,
  columns: 100,
};

/** Carries a workbook's password, URI-encoded. A query would end up in a proxy's log. */
export const FILE_PASSWORD_HEADER = 'x-file-password';

/** The input fields of an `upload` endpoint. `file` is base64 in code, and bytes on the wire. */
export const uploadFields = {
  file: z.string(),
  password: z.string().max(255).optional(),
};

export interface SheetRow {
  /** Its number as a spreadsheet program shows it. */
  line: number;
  /**
   * Trimmed text, '' where empty; a short row ends early. A number has no separators,
   * and a date is '2027-01-02', '2027-01-02 08:31:10' or '08:31:10'.
   */
  cells: string[];
  /** The places of the cells that only repeat one merged from above. */
  merged?: number[];
}

export interface Sheet {
  name: string;
  hidden: boolean;
  /** Those that hold anything. A cell merged downwards is repeated in each of its rows. */
  rows: SheetRow[];
}
