import { StackActions, useNavigation } from '@react-navigation/native';

/**
 * Returns a function that pops `screenCount` screens after a request. It does nothing if the user has left the
 * calling screen meanwhile, whereas `goBack` would close whichever screen is then in front.
 */
export function useCloseScreen(screenCount = 1): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.dispatch(StackActions.pop(screenCount));
  };
}
