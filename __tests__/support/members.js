import { signIn, signUp } from './accounts.js';
import { startStores } from './stores.js';

export const START = '2030-03-10T12:00:00.000Z';
export const YEAR_END = '2031-03-10T12:00:00.000Z';
export const SECOND_YEAR_END = '2032-03-10T12:00:00.000Z';

/** A server, both stores and one account, all on a clock that the test moves. */
export async function startMembers(t, startTestServer, options = {}) {
  let time = new Date(START);
  const now = () => time;
  const stores = await startStores(t, now);
  const server = await startTestServer(t, {
    env: stores.env,
    now,
    standIns: false,
    log: () => {},
    ...options,
  });
  let account = await signUp(server);
  const ask = (method, path, body, { token } = account) =>
    server.request(method, path, { token, body });

  return {
    server,
    stores,
    account,
    ask,
    confirm: (store, receipt, as) =>
      ask('POST', '/membership/confirm', { store, receipt }, as),
    membership: async () => (await ask('GET', '/me')).body.membership,
    async moveTo(isoTime) {
      time = new Date(isoTime);
      const { status } = await ask('GET', '/reports/mine');
      if (status === 401) account = await signIn(server, account);
    },
  };
}
