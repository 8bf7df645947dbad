import { resolve } from 'node:path';

import { backUp, restore } from './backups';
import { runCommand } from './command';
import { serve } from './serve';
import { readDatabasePath, readSettings } from './settings';

runCommand(async () => {
  const [command, name, ...others] = process.argv.slice(2);
  if (!command) return serve(readSettings(process.env));
  if (!['backup', 'restore'].includes(command) || !name || others.length > 0) {
    throw new Error('Usage: npm start, npm run backup -- <file>, or npm run restore -- <file>');
  }

  const database = readDatabasePath(process.env);
  // npm runs scripts in the project's folder, and keeps the caller's in INIT_CWD.
  const file = resolve(process.env.INIT_CWD ?? '', name);
  console.log(await (command === 'backup' ? backUp : restore)(database, file));
});
