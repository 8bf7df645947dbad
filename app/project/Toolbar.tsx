import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Press, type PressProps } from '@/components/Press';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { RADIUS, TOUCH } from '@/constants/sizes';
import { isEditable } from '@/core/work';
import { useApp } from '@/helpers/appContext';
import { themed } from '@/helpers/theme';
import { useSitting, useWork } from '@/helpers/useWork';

import { useGo } from '../navigation/useGo';
import { useStartVoice } from './useVoiceBanner';

const TOOLS = 6;
export const TOOLBAR_MIN_HEIGHT = TOOLS * (TOUCH + 4);

function Tool({ icon, word, ...press }: PressProps & { icon: IconName; word: string }): ReactNode {
  const styles = useStyles();
  const tone = press.on ? 'onAccent' : 'body';
  return (
    <Press label={word} {...press} style={[styles.tool, press.on && styles.on]}>
      <Icon name={icon} tone={tone} />
      <Text variant="tool" tone={tone}>
        {word}
      </Text>
    </Press>
  );
}

function VoiceTool({ disabled }: { disabled: boolean }): ReactNode {
  const { voice, feel } = useApp();
  const status = useValue(voice.state$.status);
  const start = useStartVoice();
  function toggle(): void {
    feel('tap');
    if (status === 'off') start();
    else if (status === 'paused') voice.resume();
    else voice.stop();
  }
  return <Tool icon="voice" word="Voice" on={status !== 'off'} disabled={disabled} onPress={toggle} />;
}

function UndoTool(): ReactNode {
  const { counting } = useApp();
  const { undo, projectId } = useSitting();
  const disabled = useWork(() => {
    const [latest] = counting.undoable(projectId);
    return !latest;
  });
  return <Tool icon="undo" word="Undo" disabled={disabled} onPress={undo} />;
}

export function Toolbar(): ReactNode {
  const go = useGo();
  const { step } = useSitting();
  const disabled = !useWork(isEditable);
  return (
    <View style={useStyles().toolbar}>
      <Tool icon="steps" word="Steps" onPress={() => go.sheet('steps')} />
      <Tool icon="marker" word="Markers" onPress={() => go.sheet('markers')} />
      <VoiceTool disabled={disabled} />
      <Tool icon="counters" word="Counters" onPress={() => go.sheet('counters')} />
      <Tool
        icon="subtract"
        word="−1"
        label="Subtract one"
        disabled={disabled}
        onPress={() => step('subtract', 'tap')}
      />
      <UndoTool />
    </View>
  );
}

const useStyles = themed((colors) => ({
  toolbar: { justifyContent: 'space-between' },
  tool: {
    minWidth: 68,
    height: `${92 / TOOLS}%`,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 6,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  on: { backgroundColor: colors.accent },
}));
