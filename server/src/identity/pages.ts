import { createHash } from 'node:crypto';
import type { ErrorBody } from '@creative-network/contract';
import { SHORTEST_PASSWORD } from './credentials.ts';
import { SCRIPT, STYLE } from './page-assets.ts';

export interface FormState {
  registering: boolean;
  email?: string;
  problem?: ErrorBody;
}

interface Field {
  name: string;
  label: string;
  attributes: string;
  hint?: string | undefined;
  error?: string | undefined;
  after?: string;
}

const PRODUCT = 'Creative Network';
const sourceOf = (inline: string): string =>
  `'sha256-${createHash('sha256').update(inline).digest('base64')}'`;

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  // No form-action: browsers apply it to the redirects that lead back to the app.
  'content-security-policy': `default-src 'none'; img-src data:; style-src ${sourceOf(STYLE)}; script-src ${sourceOf(SCRIPT)}; base-uri 'none'; frame-ancestors 'none'`,
};

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function page(title: string, content: string): string {
  return /* html */ `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · ${PRODUCT}</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<main>
<header><p>${PRODUCT}</p><h1>${title}</h1></header>
${content}
</main>
</html>`;
}

function field({ name, label, attributes, hint, error, after = '' }: Field): string {
  const note = error ?? hint;
  const state = `${note ? `aria-describedby="${name}-note"` : ''} ${error ? 'aria-invalid="true"' : ''}`;
  return /* html */ `<div class="field">
<label for="${name}">${label}</label>
<div class="box"><input id="${name}" name="${name}" required autocapitalize="none" spellcheck="false" ${attributes} ${state}>${after}</div>
${note ? `<p id="${name}-note" ${error ? 'class="error" role="alert"' : 'class="note"'}>${escaped(note)}</p>` : ''}
</div>`;
}

export function formPage({ registering, email = '', problem }: FormState): string {
  const errors = problem?.fields ?? {};
  const tab = (label: string, href: string, current: boolean): string =>
    `<a href="${href}" ${current ? 'aria-current="page"' : ''}>${label}</a>`;
  const startAtPassword = Boolean(problem) && !errors.email;

  return page(
    registering ? 'Join the network' : 'Welcome back',
    /* html */ `<nav aria-label="Sign in or register">
${tab('Sign in', '?', !registering)}${tab('Create account', '?register', registering)}
</nav>
<form method="post" novalidate>
${problem && !problem.fields ? `<p class="error" role="alert">${escaped(problem.message)}</p>` : ''}
${field({
  name: 'email',
  label: 'Email',
  attributes: `type="email" autocomplete="username" value="${escaped(email)}" ${startAtPassword ? '' : 'autofocus'}`,
  hint: registering ? 'Only for signing in. Nobody else sees it.' : undefined,
  error: errors.email,
})}
${field({
  name: 'password',
  label: 'Password',
  attributes: `type="password" autocomplete="${registering ? 'new' : 'current'}-password" ${startAtPassword ? 'autofocus' : ''}`,
  hint: registering ? `At least ${SHORTEST_PASSWORD} characters.` : undefined,
  error: errors.password,
  after: '<button id="reveal" type="button" aria-label="Show password" hidden>Show</button>',
})}
<button class="button">${registering ? 'Create account' : 'Sign in'}</button>
</form>
${registering ? '' : '<p class="note">Forgot your password? Whoever runs this network can reset it.</p>'}
<script>${SCRIPT}</script>`,
  );
}

export function problemPage(reason: string): string {
  return page(
    'Start signing in again',
    /* html */ `<p class="note" role="alert">This sign-in cannot go on: ${escaped(reason)}.</p>
<p class="note">Close this page and choose Sign in once more.</p>
<a class="button" href="/app/">Open the web app</a>`,
  );
}
