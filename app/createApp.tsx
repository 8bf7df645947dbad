import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Confirmation } from '@/components/Confirmation';
import { LayerProvider } from '@/components/Layer';
import { Notice } from '@/components/Notice';
import { Toast } from '@/components/Toast';
import type { Adapters } from '@/core/ports/adapters';
import { AppContext, type App } from '@/helpers/appContext';
import { themed, ThemeProvider } from '@/helpers/theme';
import { openStores } from '@/stores/stores';

import { Navigation } from './navigation/Navigation';

type Launch = App | 'opening' | 'elsewhere' | 'failed';

/** `extras` is drawn under the screens, with access to the stores. */
export function createApp(adapters: Adapters, extras?: ReactNode): ComponentType {
  // Opened once, however often Android mounts the app, and not at all when only a widget is being drawn.
  let opening: Promise<App> | undefined;

  async function open(onBusy: () => void): Promise<App> {
    await adapters.tabLock?.acquire(onBusy);
    return { ...(await openStores(adapters)), adapters };
  }

  function Launcher(): ReactNode {
    const [launch, setLaunch] = useState<Launch>('opening');
    useEffect(() => {
      opening ??= open(() => setLaunch('elsewhere'));
      opening.then(setLaunch, (error: unknown) => {
        console.error(error);
        setLaunch('failed');
      });
    }, []);
    return <View style={useStyles().page}>{screenFor(launch, adapters, extras)}</View>;
  }

  return function Hookrow() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <LayerProvider>
            <StatusBar style="auto" />
            <Launcher />
          </LayerProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    );
  };
}

function screenFor(launch: Launch, { tabLock }: Adapters, extras: ReactNode): ReactNode {
  if (launch === 'opening') return null;
  if (launch === 'elsewhere') {
    return (
      <Notice
        page
        icon="tabs"
        title="Hookrow is open in another tab"
        message="One tab counts at a time, so that no row gets lost."
      >
        <Button title="Use this tab" onPress={() => tabLock?.takeOver()} />
      </Notice>
    );
  }
  if (launch === 'failed') {
    return (
      <Notice
        page
        icon="alert"
        title="Your projects could not be opened"
        message="Hookrow cannot read this device’s storage. Nothing was changed. Check that storage is allowed, then open Hookrow again."
      />
    );
  }
  return (
    <AppContext value={launch}>
      <Navigation />
      {extras}
      <Confirmation />
      <Toast />
    </AppContext>
  );
}

const useStyles = themed((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
