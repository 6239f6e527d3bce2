import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

const fixture = name =>
  String(
    gunzipSync(
      readFileSync(new URL(`../fixtures/1.0.0/${name}.gz`, import.meta.url)),
    ),
  );

/**
 * What 1.0.0 stored and answered after two months of an invented academy: refunds, a
 * second transfer, a deleted account, makeups and past-due auto-pay. It also holds what
 * later rules refuse, such as a child entered twice and classes that overlap.
 */
export const firstRelease = {
  dump: fixture('database.sql'),
  /** An administrator's phone, with a roster draft and an unsent message. */
  phone: JSON.parse(fixture('phone.json')),
  ...JSON.parse(fixture('answers.json')),
};
