import { expect, test } from 'vitest';
import { openApi } from '../support/openApi';

// `npm run generate` rewrites the file.
test('docs/openapi.json is what the schemas give', async () => {
  await expect(openApi()).toMatchFileSnapshot('../../docs/openapi.json');
});
