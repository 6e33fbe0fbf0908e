import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { api, isRefusal } from '../../../api/client';
import { showFailure } from '../../../components';
import { beginSession } from '../../session';

/** `signIn(route, body)` posts to `/auth/<route>` and leaves on success. */
export function useSignIn() {
  const navigation = useNavigation();
  const { mutate, reset, error, isPending, variables } = useMutation({
    mutationFn: async ({ route, body }) =>
      beginSession((await api.post(`/auth/${route}`, body)).data),
    // The variables hold a password.
    gcTime: 0,
  });

  function signIn(route, body) {
    mutate(
      { route, body },
      {
        onSuccess: () => navigation.goBack(),
        onError: failure => {
          if (isRefusal(failure)) return;
          showFailure('Could not sign in', failure, () => signIn(route, body));
        },
      },
    );
  }

  return {
    signIn,
    pendingRoute: isPending ? variables.route : null,
    refusal: isRefusal(error) ? error : null,
    clearRefusal: reset,
  };
}
