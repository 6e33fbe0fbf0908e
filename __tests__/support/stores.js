// Loopback App Store and Google Play, written from their documented replies.
// Like the real ones, they refuse a request that is not properly signed.
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { SignJWT, jwtVerify } from 'jose';
import { productIdFor } from '../../domain/membership.js';

const APP_ID = 'test.shopmap';
const ACCESS_TOKEN = 'play-access-token';
const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

const pemOf = keys => keys.privateKey.export({ type: 'pkcs8', format: 'pem' });
const bearerOf = req => req.get('authorization')?.replace('Bearer ', '');
const sign = claims =>
  new SignJWT(claims)
    .setProtectedHeader({ alg: 'ES256' })
    .sign(appleKeys.privateKey);

async function appleStatuses(id, purchase) {
  const { status = 1, renews = true, tier, nextTier = tier } = purchase;
  const transaction = {
    status,
    originalTransactionId: purchase.originalId ?? id,
    signedTransactionInfo: await sign({
      bundleId: purchase.bundleId ?? APP_ID,
      productId: productIdFor(tier),
      expiresDate: Date.parse(purchase.expires),
      appAccountToken: purchase.account,
    }),
    signedRenewalInfo: await sign({
      autoRenewStatus: Number(renews),
      autoRenewProductId: productIdFor(nextTier),
    }),
  };
  return { bundleId: APP_ID, data: [{ lastTransactions: [transaction] }] };
}

function appleRoutes(stores, now) {
  const path = '/:environment/inApps/v1/subscriptions/:id';
  return express.Router().get(path, async (req, res) => {
    const { environment, id } = req.params;
    const { payload, protectedHeader } = await jwtVerify(
      bearerOf(req),
      appleKeys.publicKey,
      { issuer: 'issuer', audience: 'appstoreconnect-v1', currentDate: now() },
    );
    const isOurs = payload.bid === APP_ID && protectedHeader.kid === 'key';
    if (!isOurs || (stores.unreleased && environment === 'production')) {
      return res.status(401).send('Unauthenticated');
    }
    const purchase = stores.apple.get(id);
    if (!purchase || (purchase.environment ?? 'production') !== environment) {
      return res.status(404).json({ errorCode: 4040010 });
    }
    res.json(await appleStatuses(id, purchase));
  });
}

function playPurchase(purchase) {
  const { state = 'ACTIVE', tier, nextTier, account } = purchase;
  const next = nextTier && { productId: productIdFor(nextTier) };
  const running = {
    productId: productIdFor(tier),
    expiryTime: purchase.expires,
    deferredItemReplacement: next,
  };
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: purchase.acknowledgements
      ? 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'
      : 'ACKNOWLEDGEMENT_STATE_PENDING',
    linkedPurchaseToken: purchase.replaces,
    externalAccountIdentifiers: account && {
      obfuscatedExternalAccountId: account,
    },
    lineItems: next ? [next, running] : [running],
  };
}

function playRoutes(stores, now) {
  const purchases = express.Router();
  purchases.param('token', (req, res, next, token) => {
    if (bearerOf(req) !== ACCESS_TOKEN) return res.sendStatus(401);
    req.purchase = stores.play.get(token);
    if (!req.purchase) return res.status(410).json({ error: { code: 410 } });
    next();
  });
  purchases.get('/subscriptionsv2/tokens/:token', (req, res) =>
    res.json(playPurchase(req.purchase)),
  );
  purchases.post('/subscriptionsv2/tokens/:token\\:cancel', (req, res) => {
    req.purchase.cancellation = req.body.cancellationContext.cancellationType;
    res.json({});
  });
  purchases.post(
    '/subscriptions/:productId/tokens/:token\\:acknowledge',
    ({ purchase }, res) => {
      purchase.acknowledgements = (purchase.acknowledgements ?? 0) + 1;
      res.end();
    },
  );

  async function grantAccess(req, res) {
    const { payload } = await jwtVerify(
      req.body.assertion,
      googleKeys.publicKey,
      {
        issuer: stores.env.PLAY_CLIENT_EMAIL,
        audience: stores.env.PLAY_TOKEN_URL,
        currentDate: now(),
      },
    );
    const isValid =
      req.body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope.endsWith('/auth/androidpublisher');
    if (!isValid) return res.status(400).json({ error: 'invalid_grant' });
    res.json({ access_token: ACCESS_TOKEN, expires_in: 3599 });
  }

  return express
    .Router()
    .post('/token', express.urlencoded(), grantAccess)
    .use(`/androidpublisher/v3/applications/${APP_ID}/purchases`, purchases);
}

/**
 * Tests put purchases in `apple` and `play`, hand `env` to the server, and set
 * `outage` to a handler that answers every request in the stores' place.
 */
export async function startStores(t, now = () => new Date()) {
  const stores = { apple: new Map(), play: new Map(), requests: 0 };
  const server = express()
    .use(express.json(), (req, res, next) => {
      stores.requests += 1;
      return stores.outage ? stores.outage(req, res) : next();
    })
    .use(appleRoutes(stores, now), playRoutes(stores, now))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());

  const url = `http://127.0.0.1:${server.address().port}`;
  stores.env = {
    APP_STORE_BUNDLE_ID: APP_ID,
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_PRIVATE_KEY: pemOf(appleKeys),
    APP_STORE_URL: `${url}/production`,
    APP_STORE_SANDBOX_URL: `${url}/sandbox`,
    PLAY_PACKAGE_NAME: APP_ID,
    PLAY_CLIENT_EMAIL: 'server@shopmap.test',
    PLAY_PRIVATE_KEY: pemOf(googleKeys),
    PLAY_API_URL: url,
    PLAY_TOKEN_URL: `${url}/token`,
  };
  return stores;
}
