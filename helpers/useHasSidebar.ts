import { useWindowDimensions } from 'react-native';

import { SHORT_HEIGHT, SIDEBAR } from '@/constants/sizes';

export function useHasSidebar(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= SIDEBAR.fromWidth && height >= SHORT_HEIGHT;
}
