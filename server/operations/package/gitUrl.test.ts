import { pathToFileURL } from 'node:url';
import { test } from 'vitest';
import { CHECKOUT, expectMainJob, install } from './support';

test('the last commit, installed from a git URL, builds itself and runs the main job', async () => {
  await expectMainJob(await install(`git+${pathToFileURL(CHECKOUT)}`));
});
