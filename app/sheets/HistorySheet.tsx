import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { fillsCard, ListCard, SheetList } from '@/components/SheetList';
import { Text } from '@/components/Text';
import { hues } from '@/constants/palette';
import type { CountEvent } from '@/core/records';
import { useApp } from '@/helpers/appContext';
import { useTheme } from '@/helpers/theme';
import { useWork } from '@/helpers/useWork';
import { describeEvent } from '@/helpers/wording';

const SOURCES = {
  tap: ['Tap', hues.mauve],
  key: ['Key or pedal', hues.blue],
  voice: ['Voice', hues.teal],
  widget: ['Widget', hues.green],
};

/** With seconds, since two taps a second apart are the sign of a row counted twice. */
function timeText(at: number): string {
  const date = new Date(at);
  const time = date.toLocaleTimeString();
  if (date.toDateString() === new Date().toDateString()) return time;
  return `${date.toLocaleDateString(undefined, { day: 'numeric', month: 'short' })}, ${time}`;
}

function EventRow({ event }: { event: CountEvent }): ReactNode {
  const { colors } = useTheme();
  const [what, result] = useWork((work) => describeEvent(work, event));
  const [source, hue] = SOURCES[event.source];
  const detail = [timeText(event.at), source, event.deleted && 'Undone'].filter(Boolean).join(' · ');
  return (
    <ListCard>
      <Row
        title={what}
        detail={detail}
        icon={event.source}
        hue={event.deleted ? colors.outline : hue}
        style={fillsCard}
      >
        <Text
          variant="label"
          tone={event.deleted ? 'secondary' : 'accentText'}
          style={event.deleted && styles.undone}
        >
          {result}
        </Text>
      </Row>
    </ListCard>
  );
}

export function HistorySheet(): ReactNode {
  const { counting } = useApp();
  return (
    <Sheet title="History">
      <SheetList
        tabIndex={0}
        data={useWork(({ project }) => counting.history(project.id))}
        renderItem={({ item }) => <EventRow event={item} />}
        ListEmptyComponent={
          <Notice
            icon="history"
            title="Nothing counted yet"
            message="Each count shows here with its time, so you can always check."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ undone: { textDecorationLine: 'line-through' } });
