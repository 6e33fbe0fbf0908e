import { useSelector } from 'react-redux';

/** `{ user, isRestoring }`; `user` is null for a visitor. */
export const useSession = () => useSelector(state => state.session);
