// npm start, npm run demo: builds what is stale, then becomes the program, so that signals reach it.
import { prepare } from './lib/parts.js';
import { main } from './lib/run.js';

await main(() => prepare());
await import('../dist/cli.js');
