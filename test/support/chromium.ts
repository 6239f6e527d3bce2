import { existsSync } from 'node:fs';
import path from 'node:path';

/** The headless shell comes first: it is the same engine, at half the cost of a page. */
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

const executablePath =
  process.env.CHROMIUM_PATH ||
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)))
    .find(existsSync);

if (!executablePath)
  throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');

export const launchOptions = {
  executablePath,
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
};
