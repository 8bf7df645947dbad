import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, TOUCH } from '@/constants/sizes';
import { themed, useTheme } from '@/helpers/theme';

import { useAnnouncement } from './Announcement';
import { Icon } from './Icon';
import { Press } from './Press';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

export interface BannerAction {
  title: string;
  onPress(): void;
}

export interface BannerProps {
  icon: IconName;
  text: string;
  colour?: string;
  actions?: BannerAction[];
  onDismiss?: () => void;
}

export function Banner({ icon, text, colour, actions = [], onDismiss }: BannerProps): ReactNode {
  const styles = useStyles();
  const { colors, largeText } = useTheme();
  const borderColor = colour ?? colors.accent;
  useAnnouncement(text);
  return (
    <View role="alert" style={[styles.banner, { borderColor }]}>
      <View style={styles.content}>
        <View style={[styles.message, (largeText || actions.length > 1) && styles.longMessage]}>
          {!largeText && <Icon name={icon} size={16} colour={borderColor} />}
          <Text variant="banner" style={styles.text}>
            {text}
          </Text>
        </View>
        <View style={styles.actions}>
          {actions.map(({ title, onPress }) => (
            <Press key={title} onPress={onPress} style={styles.action}>
              <Text variant="banner" tone="accentText" style={styles.actionTitle}>
                {title}
              </Text>
            </Press>
          ))}
        </View>
      </View>
      {onDismiss && <RoundButton icon="close" label="Dismiss" look="bare" onPress={onDismiss} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH,
    paddingLeft: 10,
    borderWidth: 2,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 110,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 3,
  },
  longMessage: { flexBasis: 240 },
  text: { flex: 1 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
  action: { justifyContent: 'center', paddingRight: 6 },
  actionTitle: {
    overflow: 'hidden',
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderRadius: 16,
    backgroundColor: colors.tint,
  },
}));
