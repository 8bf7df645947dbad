import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { hues } from '@/constants/palette';
import { projectIdOf } from '@/core/versions';
import { useApp } from '@/helpers/appContext';
import { useTimeAgo } from '@/helpers/useTimeAgo';
import type { AccountState } from '@/stores/sync/account';

import { useSignIn } from '../../appBanners';

const STATUS = { idle: 'Up to date', syncing: 'Syncing', offline: 'Offline', error: 'Sync error' };

function statusText({ standing, status, pending }: AccountState): string {
  const shown = status === 'idle' && pending > 0 ? 'syncing' : status;
  return `${standing === 'expired' ? 'Not syncing' : STATUS[shown]} · ${pending} pending`;
}

export function SyncSettings(): ReactNode {
  const { account, ledger, prompts } = useApp();
  const state = useValue(account.state$);
  const syncedAgo = useTimeAgo(() => state.syncedAt);
  const signIn = useSignIn();

  function askToDeleteAccount(): void {
    const message = `Everything synced to ${state.email} is erased from the server for good. The projects on this device stay here.`;
    prompts.confirm({ title: 'Delete your account?', message, verb: 'Delete' }, () =>
      account.remove().then(
        () => prompts.toast('Account deleted'),
        () => prompts.toast('The account was not deleted. Check your connection, then try again.'),
      ),
    );
  }

  const signInButton = <Button title="Sign in" onPress={signIn} />;
  if (state.standing === 'signedOut') {
    return (
      <Group title="Sync">
        <Row
          title="On this device only"
          detail="Keep your place on every device."
          icon="cloud"
          hue={hues.teal}
        >
          {signInButton}
        </Row>
      </Group>
    );
  }

  const hasExpired = state.standing === 'expired';
  const lastSynced = syncedAgo ? `Last synced ${syncedAgo}` : 'Not synced yet';
  return (
    <Group title="Sync">
      <Row
        title={statusText(state)}
        detail={hasExpired ? 'Your work is safe. Sign in again.' : lastSynced}
        icon="cloud"
        hue={hues.teal}
      >
        {hasExpired ? signInButton : <Button title="Sync now" look="link" onPress={account.syncNow} />}
      </Row>
      {state.rejected.map(({ record, reason }) => (
        <Row
          key={record.entity + record.id}
          title={`Not synced: ${record.entity} in ${ledger.work(projectIdOf(record))?.project.name ?? 'a project'}`}
          detail={reason}
          icon="alert"
          hue={hues.red}
        />
      ))}
      <Row title={state.email ?? ''} icon="user" hue={hues.blue}>
        <Button title="Sign out" look="link" onPress={account.signOut} />
      </Row>
      {!hasExpired && (
        <Row
          title="Delete account"
          tone="destructive"
          icon="delete"
          hue={hues.red}
          onPress={askToDeleteAccount}
        />
      )}
    </Group>
  );
}
