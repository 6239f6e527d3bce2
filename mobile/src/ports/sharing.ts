interface SharedFile {
  /** With its extension. */
  name: string;
  type: string;
  base64: string;
}

/** The system's share sheet. Closing it without sharing is no error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Removes the app's own copies of the files that it has shared. */
  forgetFiles(): Promise<void>;
}
