// npm run build [server] [web] [app]
import { prepare } from './lib/parts.js';
import { main } from './lib/run.js';

const names = process.argv.slice(2);
await main(() => prepare(names.length > 0 ? names : undefined));
