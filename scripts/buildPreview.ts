import path from 'node:path';

import { runExpo } from './runExpo';

// Writes dev/dist, which the browser tests and the screenshot script serve.
runExpo(['export', '--platform', 'web'], path.join(__dirname, '..', 'dev'));
