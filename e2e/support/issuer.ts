import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { exportJWK, generateKeyPair } from 'jose';
import Provider from 'oidc-provider';
import { freePort } from '../../server/test/processes.ts';

const CHOICES = `<!doctype html><html lang="en"><title>Guild login</title>
  <form><button name="answer" value="allow">Allow</button> <button name="answer" value="deny">Deny</button></form></html>`;

/** Someone else's OpenID Connect provider, on loopback, with one member . */
export async function startIssuer(clientId: string) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const { privateKey } = await generateKeyPair('RS256', { extractable: true });
  const provider = new Provider(url, {
    jwks: { keys: [await exportJWK(privateKey)] },
    cookies: { keys: ['for this test only'] },
    clients: [
      {
        client_id: clientId,
        token_endpoint_auth_method: 'none',
        // This lets the redirect use any loopback port.
        application_type: 'native',
        redirect_uris: ['http://127.0.0.1/app/sign-in'],
      },
    ],
    ttl: { Interaction: 600, Grant: 600, Session: 600, AccessToken: 600, IdToken: 600 },
    clientBasedCORS: () => true,
    claims: { openid: ['sub'], email: ['email'] },
    // Its stock pages load a font from the internet.
    features: { devInteractions: { enabled: false } },
    findAccount: (_request, sub) => ({ accountId: sub, claims: () => ({ sub, email: 'gil@guild.test' }) }),
  });

  async function interact(request: IncomingMessage, response: ServerResponse) {
    const answer = new URL(request.url, url).searchParams.get('answer');
    if (!answer) return response.setHeader('content-type', 'text/html').end(CHOICES);
    const grant = new provider.Grant({ accountId: 'gil', clientId });
    grant.addOIDCScope('openid email');
    const allowed = { login: { accountId: 'gil' }, consent: { grantId: await grant.save() } };
    return provider.interactionFinished(
      request,
      response,
      answer === 'allow' ? allowed : { error: 'access_denied' },
    );
  }

  const serve = provider.callback();
  const server = createServer(
    (request, response) =>
      void (request.url.startsWith('/interaction/') ? interact : serve)(request, response),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { url, close: () => void server.close() };
}
