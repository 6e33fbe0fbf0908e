export { beginSession, forgetSession, signOut, startSession } from './session';
export { useSession } from './useSession';
