import { useNavigationState, useRoute } from '@react-navigation/native';

/** How many routes the stack holds, or 0 once this screen has left it. It stays mounted while it slides out. */
export function useStackDepth(): number {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => (routes.some((route) => route.key === key) ? routes.length : 0));
}
