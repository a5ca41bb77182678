import { promptSignIn } from '@/navigation/promptSignIn';
import { useIsSignedIn } from '@/store/session.store';

type RequireSignIn = (prompt: { title?: string }, action: () => void) => void;

/** Returns a function that runs `action` at once for a signed-in user, and after sign-in for a guest. */
export function useRequireSignIn(): RequireSignIn {
  const isSignedIn = useIsSignedIn();

  return (prompt, action) => {
    if (isSignedIn) {
      action();
      return;
    }
    void promptSignIn(prompt).then((hasSignedIn) => {
      if (hasSignedIn) action();
    });
  };
}
