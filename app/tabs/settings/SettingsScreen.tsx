import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Group } from '@/components/Group';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { hues } from '@/constants/palette';
import { LANGUAGES } from '@/core/voice/languages';
import { useApp } from '@/helpers/appContext';

import { useGo } from '../../navigation/useGo';
import { usePagePadding } from '../usePagePadding';
import { SyncSettings } from './SyncSettings';

interface ToggleProps {
  setting: 'leftHanded' | 'haptics' | 'keepAwake' | 'sayAloud';
  title: string;
  icon: IconName;
  hue: string;
}

function Toggle({ setting, ...row }: ToggleProps): ReactNode {
  const { settings$, feel } = useApp();
  function change(value: boolean): void {
    settings$[setting].set(value);
    feel('tap');
  }
  return <SwitchRow {...row} value={useValue(settings$[setting])} onChange={change} />;
}

export function SettingsScreen(): ReactNode {
  const { settings$, glances$, adapters } = useApp();
  const go = useGo();
  const language = LANGUAGES[useValue(settings$.voiceLang)].name;
  const deleted = useValue(glances$.lists.deleted).length;

  return (
    <ScrollView contentContainerStyle={[usePagePadding(), styles.page]}>
      <Text level={1} variant="title">
        Settings
      </Text>
      <Group title="Counting">
        <Toggle setting="leftHanded" title="Left-handed" icon="hand" hue={hues.mauve} />
        <Toggle setting="haptics" title="Haptics" icon="haptics" hue={hues.peach} />
        <Toggle setting="keepAwake" title="Keep screen awake" icon="awake" hue={hues.yellow} />
      </Group>
      <Group title="Voice">
        <Row title="Voice language" icon="language" hue={hues.blue} onPress={() => go.sheet('language')}>
          <Text tone="secondary">{language}</Text>
          <Icon name="forward" size={13} tone="secondary" />
        </Row>
        <Toggle setting="sayAloud" title="Say the count aloud" icon="aloud" hue={hues.teal} />
      </Group>
      {adapters.hasServer && <SyncSettings />}
      {deleted > 0 && (
        <Group title="Projects">
          <Row
            title="Deleted projects"
            icon="restore"
            hue={hues.green}
            onPress={() => go.sheet('deletedProjects')}
          >
            <Text tone="secondary">{deleted}</Text>
            <Icon name="forward" size={13} tone="secondary" />
          </Row>
        </Group>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { gap: 18 } });
