import { createHash } from 'node:crypto';
import type { ErrorBody } from '@creative-network/contract';
import { SHORTEST_PASSWORD } from './credentials.ts';
import { SCRIPT, STYLE } from './page-assets.ts';

export type Purpose = 'sign-in' | 'register' | 'change-password';

interface FormState {
  purpose: Purpose;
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
const WORDS: Record<Purpose, { title: string; action: string; foot: string }> = {
  'sign-in': {
    title: 'Welcome back',
    action: 'Sign in',
    foot: /* html */ `<a class="link" href="?change-password">Change your password</a>
<p class="note">Forgot it? Whoever runs this network can reset it.</p>`,
  },
  register: { title: 'Join the network', action: 'Create account', foot: '' },
  'change-password': {
    title: 'Change your password',
    action: 'Change and sign in',
    foot: '<p class="note">This signs you out on every other device.</p>',
  },
};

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

function passwordField(
  shown: Omit<Field, 'attributes' | 'after'>,
  age: 'new' | 'current',
  first = false,
): string {
  return field({
    ...shown,
    attributes: `type="password" autocomplete="${age}-password" ${first ? 'autofocus' : ''}`,
    hint: age === 'new' ? `At least ${SHORTEST_PASSWORD} characters.` : undefined,
    after: `<button class="reveal" type="button" aria-label="Show ${shown.label.toLowerCase()}" hidden>Show</button>`,
  });
}

export function formPage({ purpose, email = '', problem }: FormState): string {
  const errors = problem?.fields ?? {};
  const { title, action, foot } = WORDS[purpose];
  const registering = purpose === 'register';
  const changing = purpose === 'change-password';
  const tab = (target: Purpose): string =>
    `<a href="?${target}" ${target === purpose ? 'aria-current="page"' : ''}>${WORDS[target].action}</a>`;
  const startAtPassword = Boolean(problem) && !errors.email;

  return page(
    title,
    /* html */ `<nav aria-label="Sign in or register">${tab('sign-in')}${tab('register')}</nav>
<form method="post" novalidate>
${problem && !problem.fields ? `<p class="error" role="alert">${escaped(problem.message)}</p>` : ''}
${field({
  name: 'email',
  label: 'Email',
  attributes: `type="email" autocomplete="username" value="${escaped(email)}" ${startAtPassword ? '' : 'autofocus'}`,
  hint: registering ? 'Only for signing in. Nobody else sees it.' : undefined,
  error: errors.email,
})}
${passwordField(
  { name: 'password', label: changing ? 'Current password' : 'Password', error: errors.password },
  registering ? 'new' : 'current',
  startAtPassword,
)}
${changing ? passwordField({ name: 'newPassword', label: 'New password', error: errors.newPassword }, 'new') : ''}
<button class="button">${action}</button>
</form>
${foot}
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
