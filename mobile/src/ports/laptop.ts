import type { ComponentType } from 'react';
import type { PickedFile } from './files';

/** A digit is that entry of the side menu. */
export type Key = 'search' | 'up' | 'down' | 'escape' | `${number}`;

export interface PrintedTable {
  heading?: string;
  /** `share` is of the page's width. A column of `boxes` is left to be ticked with a pen. */
  columns: { heading: string; share: number; boxes?: boolean }[];
  rows: string[][];
  note?: string;
}

/** Begins a sheet of paper, and runs on to as many as it needs. */
export interface PrintedPage {
  title: string;
  subtitle: string;
  tables: PrintedTable[];
}

export type Dropped = Promise<PickedFile | 'too_large' | 'several' | undefined>;

/** What a laptop has and a phone has not. Each watcher gives the way to stop it. */
export interface LaptopPorts {
  /** The listener says whether it has used the key. */
  watchKeys(listener: (key: Key, inSheet: boolean) => boolean): () => void;
  /** As this keyboard labels them. */
  keyNames: { search: string; menu: string };
  /** Reports whether a file is being dragged over the window. */
  watchDrags(listener: (over: boolean) => void): () => void;
  watchDrops(maxBytes: number, listener: (file: Dropped) => void): () => void;
  /** While it is mounted, printing gives these pages in place of the screen. */
  Paper: ComponentType<{ pages: PrintedPage[] }>;
  print(): void;
}
