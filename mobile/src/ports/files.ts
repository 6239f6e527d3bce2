export interface PickedFile {
  /** With its extension. */
  name: string;
  base64: string;
}

/** The system's file picker. Closing it gives undefined, and a file over `maxBytes` is not read. */
export type PickSpreadsheet = (
  maxBytes: number,
) => Promise<PickedFile | 'too_large' | undefined>;
