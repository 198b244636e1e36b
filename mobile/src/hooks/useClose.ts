import { useNavigation } from '@react-navigation/native';

/** Goes back after a request, unless the user has left meanwhile and it would close another screen. */
export function useClose(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
