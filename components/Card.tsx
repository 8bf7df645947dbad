import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/sizes';
import { themed } from '@/helpers/theme';

export function Card({ radius = RADIUS.card, style, ...props }: ViewProps & { radius?: number }): ReactNode {
  return <View {...props} style={[useStyles().card, { borderRadius: radius }, style]} />;
}

const useStyles = themed((colors) => ({
  card: { backgroundColor: colors.card, boxShadow: '0 2px 10px rgba(17, 17, 27, 0.06)' },
}));
