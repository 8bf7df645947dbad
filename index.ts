import { registerRootComponent } from 'expo';

import { createAdapters } from '@/adapters/adapters';
import { platform } from '@/adapters/platform';
import { createApp } from '@/app/createApp';

registerRootComponent(createApp(createAdapters()));
platform.followReleases?.();
