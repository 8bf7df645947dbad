import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { StatusBar } from 'expo-status-bar';
import { useState, type ComponentType, type ReactNode } from 'react';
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

type Launch = 'opening' | 'open' | 'elsewhere' | 'failed';

/** `extras` is drawn under the screens, with access to the stores. */
export function createApp(adapters: Adapters, extras?: ReactNode): ComponentType {
  const launch$ = observable<Launch>('opening');
  let opening: Promise<void> | undefined;
  let app: App | undefined;

  async function open(): Promise<void> {
    try {
      await adapters.tabLock?.acquire(() => launch$.set('elsewhere'));
      app = { ...(await openStores(adapters)), adapters };
      launch$.set('open');
    } catch (error) {
      console.error(error);
      launch$.set('failed');
    }
  }

  function Launcher(): ReactNode {
    const launch = useValue(launch$);
    return (
      <View style={useStyles().page}>
        {app ? (
          <AppContext value={app}>
            <Navigation />
            {extras}
            <Confirmation />
            <Toast />
          </AppContext>
        ) : (
          noticeFor(launch, adapters)
        )}
      </View>
    );
  }

  return function Hookrow() {
    // Opened once, however often Android mounts the app, and not at all when only a widget is being drawn.
    useState(() => (opening ??= open()));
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

function noticeFor(launch: Launch, { tabLock }: Adapters): ReactNode {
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
  return null;
}

const useStyles = themed((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
