import { spawnSync } from 'node:child_process';

const [onPath] = spawnSync('which', ['chromium', 'chromium-browser', 'google-chrome'], {
  encoding: 'utf8',
}).stdout.split('\n');

export const chromiumPath = process.env.CHROMIUM_PATH ?? onPath;
