import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import { themed } from '@/helpers/theme';

import { Icon } from './Icon';
import { Press, type PressProps } from './Press';
import { Text, type Tone } from './Text';

const TONES = {
  accent: 'onAccent',
  card: 'body',
  link: 'accentText',
  destructive: 'destructive',
} satisfies Record<string, Tone>;

interface Props extends PressProps {
  title: string;
  icon?: IconName;
  look?: keyof typeof TONES;
}

export function Button({ title, icon, look = 'accent', style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Press {...props} style={[styles.button, styles[look], style]}>
      {icon && <Icon name={icon} size={15} tone={TONES[look]} />}
      <Text variant="label" tone={TONES[look]} style={styles.title}>
        {title}
      </Text>
    </Press>
  );
}

const useStyles = themed((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: 24,
  },
  title: { flexShrink: 1, textAlign: 'center' },
  accent: { backgroundColor: colors.accent },
  card: { backgroundColor: colors.card },
  link: { paddingHorizontal: 2 },
  destructive: { backgroundColor: colors.card },
}));
