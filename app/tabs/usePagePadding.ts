import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarClearance } from '@/components/TabBar';
import { GUTTER, PAGE_WIDTH } from '@/constants/sizes';

/** Keeps a tab's scrolling content clear of the status bar, the notch and the tab bar. */
export function usePagePadding(): ViewStyle {
  const { top, left, right } = useSafeAreaInsets();
  return {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: PAGE_WIDTH + left + right,
    paddingTop: top + 24,
    paddingBottom: useTabBarClearance(),
    paddingLeft: left + GUTTER,
    paddingRight: right + GUTTER,
  };
}
