import { useNavigation } from '@react-navigation/native';

/**
 * For moving on once an answer has come, unless the screen has been left meanwhile.
 * A late `replace` or `goBack` would act on whichever screen is then in view.
 */
export function useOnward() {
  const navigation = useNavigation();
  return (move: () => void) => {
    if (navigation.isFocused()) move();
  };
}
