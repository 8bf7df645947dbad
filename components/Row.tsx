import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { hues, light } from '@/constants/palette';
import { useTheme } from '@/helpers/theme';

import { Icon } from './Icon';
import { Press, type PressProps } from './Press';
import { Text, type Tone } from './Text';

export interface RowProps extends Partial<Omit<PressProps, 'children'>> {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  /** The colour of the icon's badge. */
  hue?: string;
  /** What stands at the end of the row. */
  children?: ReactNode;
}

/** A line in a Group or a list. With `onPress`, the whole of it is the control. */
export function Row({
  title,
  detail,
  tone,
  icon,
  hue = hues.mauve,
  children,
  onPress,
  style,
  ...press
}: RowProps): ReactNode {
  const { fontScale } = useTheme();
  const content = (
    <>
      {icon && (
        <View style={[styles.badge, { backgroundColor: hue }]}>
          <Icon name={icon} size={15} colour={light.onAccent} />
        </View>
      )}
      <View style={styles.rest}>
        <View style={[styles.words, { flexBasis: 90 * fontScale }]}>
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          )}
        </View>
        {children}
      </View>
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Press {...press} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 60, paddingVertical: 8 },
  badge: { width: 30, height: 30, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  rest: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  words: { flexGrow: 1, flexShrink: 1 },
});
