import { useNavigation } from '@react-navigation/native';

/** Closes this sheet. Called again while the sheet slides out, it leaves the screen beneath alone. */
export function useClose(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
