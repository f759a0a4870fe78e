import { parseArgs } from 'node:util';

import { PREVIEW_SOURCE_DIRECTORY, runExpo } from './preview/expoCli';

const { port } = parseArgs({ options: { port: { type: 'string', default: '8081' } } }).values;

console.log(`Tslili preview: http://localhost:${port}\n`);
runExpo(PREVIEW_SOURCE_DIRECTORY, ['start', '--web', '--localhost', '--port', port], 'all').catch(
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
