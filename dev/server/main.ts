import cors from 'cors';
import { join } from 'node:path';

import { runCommand } from '@/server/command';
import { serve } from '@/server/serve';
import { readSettings } from '@/server/settings';

import { startInbox } from './inbox';

const APP_ORIGIN = 'http://localhost:8081';
const PORT = '8082';

runCommand(async () => {
  const inbox = await startInbox(({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`));
  const settings = readSettings({
    PORT,
    PUBLIC_URL: `http://localhost:${PORT}`,
    DATABASE_PATH: join(__dirname, '../.data/hookrow.sqlite'),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Hookrow <hookrow@example.com>',
    LOG_LEVEL: 'warn',
  });

  console.log(`Starting the sync server on ${settings.PUBLIC_URL}. Sign-in codes will show here.`);
  await serve(settings, {
    redirectUris: [`${APP_ORIGIN}/signed-in`],
    middleware: [cors({ origin: APP_ORIGIN })],
  });
  await inbox.close();
});
