export { useSession } from './hooks/useSession';
export { SignInScreen } from './screens/SignInScreen';
export { forgetSession, signOut, startSession } from './session';
