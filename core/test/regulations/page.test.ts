import path from 'node:path';
import { format } from 'prettier';
import { expect, test } from 'vitest';
import { regulationsPage } from './page';

test('docs/regulations.md is what the profiles say', async () => {
  const page = await format(regulationsPage(), { parser: 'markdown' });
  await expect(page).toMatchFileSnapshot(path.join(import.meta.dirname, '../../../docs/regulations.md'));
});
