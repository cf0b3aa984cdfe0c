import { runJest } from './jest/runJest';
import { runScript } from './runScript';

runScript(() => runJest('jest.config.js', process.argv.slice(2)));
