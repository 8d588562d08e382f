import axios from 'axios';

/** Does in the sign-in sheet what a person would: registers on the provider's real pages, up to the way back. */
export async function registerInSheet(startUrl: string, email: string): Promise<string> {
  const cookies = new Map<string, string>();
  async function nextAfter(url: string, form?: Record<string, string>) {
    const { headers } = await axios(new URL(url, startUrl).href, {
      ...(form && { method: 'POST', data: new URLSearchParams(form).toString() }),
      headers: { cookie: [...cookies.values()].join('; ') },
      maxRedirects: 0,
      validateStatus: (status) => status === 303,
    });
    for (const line of headers['set-cookie'] ?? []) cookies.set(line.split('=')[0], line.split(';')[0]);
    return headers.location;
  }
  const formUrl = await nextAfter(startUrl);
  return nextAfter(await nextAfter(`${formUrl}?register`, { email, password: 'a long enough password' }));
}

/** The phone's fetch is native code. This is as much of it as expo-auth-session uses. */
export async function fetchOverNode(url: string, { method, headers, body }) {
  const response = await axios(url, { method, headers, data: body, validateStatus: null });
  return { headers: response.headers, json: async () => response.data };
}
