import { maybeCompleteAuthSession } from 'expo-web-browser';
import { api, queryClient } from '../../api/client';
import { showToast } from '../../components';
import { navigationRef } from '../../navigation/navigationRef';
import { store } from '../../store';
import { userChanged } from '../../store/slices/sessionSlice';
import { tokenStore } from './tokenStore';

let authorization = null;

function setSession(session) {
  const previous = store.getState().session.user;
  authorization = session && `Bearer ${session.token}`;
  store.dispatch(userChanged(session?.user ?? null));
  // Private queries name their user in their key.
  if (previous) {
    queryClient.removeQueries({
      predicate: query => query.queryKey.includes(previous.id),
    });
  }
}

// The user is saved with the token, so a launch needs no request.
async function restoreSession() {
  try {
    setSession(JSON.parse(await tokenStore.read()));
  } catch {
    // An unreadable keychain costs a sign-in, not the launch.
    setSession(null);
  }
}

export async function beginSession(session) {
  setSession(session);
  await tokenStore.write(JSON.stringify(session)).catch(() =>
    showToast({
      title: 'Could not save your sign-in on this device',
      message: 'You stay signed in until the app closes.',
    }),
  );
}

export async function forgetSession() {
  setSession(null);
  await tokenStore.clear();
}

/** Signs this device out at once, even offline, and revokes the token. */
export async function signOut() {
  const headers = { Authorization: authorization };
  await forgetSession();
  // If this fails, the token is nowhere any more and expires by itself.
  api.post('/auth/signout', null, { headers }).catch(() => {});
}

// A wrong password is a 401 too, as is a late reply to an earlier session.
const endsSession = ({ response, config }) =>
  response?.status === 401 &&
  !config.url.startsWith('/auth/') &&
  config.headers.Authorization === authorization;

/** Called once, at launch. */
export function startSession() {
  // In a browser, Google's pop-up ends by loading this app.
  maybeCompleteAuthSession();
  const restored = restoreSession();

  api.interceptors.request.use(async config => {
    await restored;
    if (authorization) config.headers.Authorization ??= authorization;
    return config;
  });
  api.interceptors.response.use(undefined, async error => {
    if (endsSession(error)) {
      const forgotten = forgetSession();
      if (navigationRef.isReady()) navigationRef.navigate('SignIn');
      await forgotten;
    }
    throw error;
  });
  return restored;
}
