import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import { RADIUS, ROUND_BUTTON, TOUCH } from '@/constants/sizes';
import { themed } from '@/helpers/theme';

import { Icon } from './Icon';
import { Press, type PressProps } from './Press';

interface Props extends PressProps {
  icon: IconName;
  label: string;
  look?: 'card' | 'accent' | 'bare';
}

export function RoundButton({ icon, look = 'card', style, ...props }: Props): ReactNode {
  const styles = useRoundStyles();
  return (
    <Press {...props} style={[styles.round, styles[look], style]}>
      <Icon name={icon} size={look === 'bare' ? 16 : 18} tone={look === 'accent' ? 'onAccent' : 'body'} />
    </Press>
  );
}

export const useRoundStyles = themed((colors) => ({
  round: {
    width: ROUND_BUTTON,
    height: ROUND_BUTTON,
    borderRadius: RADIUS.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: { backgroundColor: colors.card },
  accent: { backgroundColor: colors.accent },
  bare: { width: TOUCH, height: TOUCH },
}));
