import { StackActions, useNavigation } from '@react-navigation/native';

import type { RootStackParamList } from '@/navigation/routes';

type ReplaceScreen = <Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
) => void;

/** For use after a request: once the user has left the calling screen, the function does nothing. */
export function useReplaceScreen(): ReplaceScreen {
  const navigation = useNavigation();

  return (name, params) => {
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace(name, params));
  };
}
