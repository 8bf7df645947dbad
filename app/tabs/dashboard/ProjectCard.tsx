import { useValue } from '@legendapp/state/react';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Press } from '@/components/Press';
import { ProgressBar, ProgressCaption, ProgressLine } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/sizes';
import type { Glance } from '@/core/glance';
import { percentText, projectLabel } from '@/core/progress';
import { useApp } from '@/helpers/appContext';
import { themed } from '@/helpers/theme';
import { useTimeAgo } from '@/helpers/useTimeAgo';

import { useGo } from '../../navigation/useGo';

interface Props {
  projectId: string;
  look: 'today' | 'full' | 'brief';
}

export const ProjectCard = memo(function ProjectCard({ projectId, look }: Props): ReactNode {
  const styles = useStyles();
  const go = useGo();
  const { byId } = useApp().glances$;
  const glance = useValue(() => byId[projectId]?.get());
  if (!glance) return null;

  const { name, row, percent, pieces, instruction } = glance;
  const isToday = look === 'today';
  return (
    <Press
      label={projectLabel(name, row, percent, pieces)}
      accessibilityHint={instruction}
      style={isToday ? styles.today : styles.listed}
      onPress={() => go.project(projectId)}
    >
      <Card radius={isToday ? RADIUS.today : RADIUS.card} style={styles.card}>
        {isToday ? <TodayFigures {...glance} /> : <Figures {...glance} />}
        <ProgressLine>
          <ProgressBar percent={percent} />
          <ProgressCaption>{percentText(percent)}</ProgressCaption>
        </ProgressLine>
        {look !== 'brief' && instruction !== '' && (
          <View style={styles.well}>
            <Text variant={isToday ? 'body' : 'detail'} numberOfLines={2}>
              {instruction}
            </Text>
          </View>
        )}
      </Card>
    </Press>
  );
});

function TodayFigures({ name, row, pieces, repeat, countedAt }: Glance): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.figures}>
      <View style={styles.line}>
        <Text variant="tag" tone="accentText" style={styles.eyebrow}>
          Today
        </Text>
        <Text variant="caption" tone="secondary">
          {useTimeAgo(() => countedAt)}
        </Text>
      </View>
      <Text variant="heading">{name}</Text>
      <View style={styles.line}>
        <Text variant="figure" tone="accentText" style={styles.wraps}>{`Row ${row}`}</Text>
        <Text variant="detail" tone="secondary" style={styles.wraps}>
          {[repeat, pieces].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

function Figures({ name, row, pieces }: Glance): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text variant="heading" style={styles.wraps}>
        {name}
      </Text>
      <Text variant="label" tone="accentText" style={styles.wraps}>
        {[`Row ${row}`, pieces].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  today: { borderRadius: RADIUS.today },
  listed: { marginTop: 12, borderRadius: RADIUS.card },
  card: { gap: 10, padding: 16 },
  figures: { gap: 4 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  wraps: { flexShrink: 1, maxWidth: '100%' },
  eyebrow: { textTransform: 'uppercase', letterSpacing: 0.4 },
  well: {
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADIUS.well,
    backgroundColor: colors.inset,
  },
}));
