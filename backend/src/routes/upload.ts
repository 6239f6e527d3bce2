import {
  FILE_PASSWORD_HEADER,
  MEGABYTE,
  Problem,
  SHEET_LIMITS,
} from '@hoopbell/domain';
import express, { type RequestHandler } from 'express';
import { unescape } from 'node:querystring';

const readBytes = express.raw({
  type: () => true,
  limit: SHEET_LIMITS.megabytes * MEGABYTE,
});

/** Takes the body as a file, whatever its content type, and leaves the endpoint's input in its place. */
export const receiveFile: RequestHandler = (request, response, next) =>
  readBytes(request, response, (error?: { status?: number }) => {
    if (error)
      return next(error.status === 413 ? new Problem('file_too_large') : error);
    const bytes: Buffer | undefined = request.body;
    const password = request.get(FILE_PASSWORD_HEADER);
    request.body = {
      ...request.query,
      ...(password && { password: unescape(password) }),
      file: bytes?.toString('base64') ?? '',
    };
    next();
  });
