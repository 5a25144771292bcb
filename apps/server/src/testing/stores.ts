/** A test certificate chain in the shape of Apple's, and both stores' servers as their API references give them. */
import { execFileSync } from 'node:child_process';
import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { PREMIUM_PRODUCT } from '@asthma-diary/core/api/premium';
import { scratchFolder } from './server';

const APP_ID = 'org.asthmadiary.app';

export function createChain() {
  const cwd = scratchFolder();
  const issue = (name: string, extension: string, issuer?: string) =>
    execFileSync(
      'openssl',
      `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=${name} -keyout ${name}.key -out ${name}.pem -addext ${extension}${issuer ? ` -CA ${issuer}.pem -CAkey ${issuer}.key` : ''}`.split(
        ' ',
      ),
      { cwd, stdio: 'pipe' },
    );
  issue('root', 'keyUsage=keyCertSign');
  issue('intermediate', '1.2.840.113635.100.6.2.1=ASN1:NULL', 'root');
  issue('leaf', '1.2.840.113635.100.6.11.1=ASN1:NULL', 'intermediate');
  const x5c = ['leaf', 'intermediate', 'root'].map((name) =>
    new X509Certificate(readFileSync(join(cwd, `${name}.pem`))).raw.toString('base64'),
  );
  return {
    folder: cwd,
    signTransaction(transactionId: string, fields = {}) {
      const payload = {
        transactionId,
        originalTransactionId: transactionId,
        bundleId: APP_ID,
        productId: PREMIUM_PRODUCT,
        type: 'Non-Consumable',
        environment: 'Production',
        signedDate: Date.now(),
        ...fields,
      };
      const text = [{ alg: 'ES256', x5c }, payload]
        .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
        .join('.');
      const key = readFileSync(join(cwd, 'leaf.key'));
      return `${text}.${sign('sha256', Buffer.from(text), { key, dsaEncoding: 'ieee-p1363' }).toString('base64url')}`;
    },
  };
}

export async function startStores() {
  const chain = createChain();
  const googleKeyFile = join(chain.folder, 'google.json');
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  writeFileSync(
    googleKeyFile,
    JSON.stringify({
      client_email: 'server@example.org',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    }),
  );
  const state = {
    apple: new Map<string, object>(),
    google: new Map<string, Record<string, unknown>>(),
    failure: 0,
  };

  function answer(method: string, path: string, authorization = ''): [number, object] {
    if (state.failure) return [state.failure, {}];
    if (path.endsWith('/token'))
      return [200, { access_token: 'granted', expires_in: 3599, token_type: 'Bearer' }];
    if (!/^Bearer (granted|ey)/.test(authorization)) return [401, {}];
    const [, transactionId] = path.match(/^\/inApps\/v1\/transactions\/(\d+)/) ?? [];
    if (transactionId) {
      const fields = state.apple.get(transactionId);
      return fields
        ? [200, { signedTransactionInfo: chain.signTransaction(transactionId, fields) }]
        : [404, { errorCode: 4040010, errorMessage: 'Transaction id not found.' }];
    }
    const [, app, product, token, action] =
      path.match(
        /^\/androidpublisher\/v3\/applications\/(.+)\/purchases\/products\/(.+)\/tokens\/([^:?]+)(:acknowledge)?/,
      ) ?? [];
    const purchase = state.google.get(token);
    if (app !== APP_ID || !purchase || (purchase.productId ?? PREMIUM_PRODUCT) !== product)
      return [400, { error: { code: 400, message: 'Invalid Value' } }];
    if (method === 'POST' && action) purchase.acknowledgementState = 1;
    return [
      200,
      action ? {} : { kind: 'androidpublisher#productPurchase', acknowledgementState: 0, ...purchase },
    ];
  }

  const server = createServer(({ method, url, headers }, response) => {
    const [status, body] = answer(method, url, headers.authorization);
    response
      .writeHead(status, { 'content-type': 'application/json', connection: 'close' })
      .end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return Object.assign(state, {
    signTransaction: chain.signTransaction,
    stop: () => server.close(),
    env: {
      STORE_URL: `http://127.0.0.1:${server.address().port}`,
      GOOGLE_KEY_FILE: googleKeyFile,
      APPLE_ROOT_FILE: join(chain.folder, 'root.pem'),
      APPLE_KEY_FILE: join(chain.folder, 'root.key'),
      APPLE_KEY_ID: 'KEY',
      APPLE_ISSUER_ID: 'issuer',
      APPLE_APP_NUMBER: '1234',
    },
  });
}
