import { APP_PATH, DAY } from '@hoopbell/domain';
import { type Request, Router } from 'express';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { appPolicy } from './policy';

const TWINS = { br: '.br', gzip: '.gz' };
const FOR_GOOD = `public, max-age=${(365 * DAY) / 1000}, immutable`;

export type BuiltFiles = Map<string, Buffer>;

/** Read once, so that a running server keeps to its own version while the next is being built. */
export async function readBuild(folder: string): Promise<BuiltFiles> {
  const files: BuiltFiles = new Map();
  for (const name of await readdir(folder, { recursive: true })) {
    if (path.extname(name))
      files.set(
        `/${name.replaceAll(path.sep, '/')}`,
        await readFile(path.join(folder, name)),
      );
  }
  return files;
}

/** Every address without an extension is a screen's, and gets the one page. */
const fileOf = (request: Request) =>
  path.extname(request.path) ? request.path : '/index.html';

/** Serves the screens to browsers. */
export const browserApp = (files: BuiltFiles) =>
  Router({ strict: true })
    .get(['/', APP_PATH], (_request, response) =>
      response.redirect(`${APP_PATH}/`),
    )
    .use(APP_PATH, appPolicy, (request, response, next) => {
      const name = fileOf(request);
      if (!['GET', 'HEAD'].includes(request.method) || !files.has(name))
        return next();
      const [encoding, ending = ''] =
        Object.entries(TWINS).find(
          ([each, end]) =>
            files.has(name + end) && request.acceptsEncodings(each),
        ) ?? [];
      if (encoding) response.setHeader('content-encoding', encoding);
      // An asset's name changes with its contents.
      if (name.startsWith('/assets/'))
        response.setHeader('cache-control', FOR_GOOD);
      response
        .vary('accept-encoding')
        .type(path.extname(name))
        .send(files.get(name + ending));
    });
