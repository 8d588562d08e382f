export const STYLE = /* css */ `
:root { color-scheme: light dark; --brand: #4b164c; --on-brand: #fff; --page: #fff; --card: #f0f0f0;
  --text: #212121; --soft: #616161; --outline: #7f7f7f; --error: #c5180b; }
@media (prefers-color-scheme: dark) {
  :root { --brand: #dd88cf; --on-brand: #121212; --page: #121212; --card: #1e1e1e;
    --text: #e0e0e0; --soft: #a0a0a0; --outline: #757575; --error: #e57373; }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--text); font: 1rem/1.4 Inter, system-ui, sans-serif; }
main { max-width: 26rem; margin: 0 auto; padding: clamp(20px, 9vh, 90px) 20px 40px; display: grid; gap: 20px; }
form { display: grid; gap: 20px; }
header { text-align: center; display: grid; gap: 5px; }
header p, .note { color: var(--soft); font-size: 0.875rem; }
main > .note { text-align: center; }
h1 { color: var(--brand); font-size: 1.5625rem; }
nav { display: flex; padding: 5px; border-radius: 30px; background: var(--card); }
nav a { flex: 1; display: grid; place-items: center; min-height: 44px; border-radius: 25px; color: var(--soft);
  font-weight: 600; text-align: center; text-decoration: none; }
nav a[aria-current] { background: var(--page); color: var(--brand); }
.field { display: grid; gap: 5px; }
label { font-size: 0.875rem; font-weight: 600; }
.box { position: relative; }
input { width: 100%; min-height: 50px; padding: 0 15px; border: 1px solid var(--outline); border-radius: 10px;
  background: var(--card); color: inherit; font: inherit; }
input:not(:last-child) { padding-right: 4.5rem; }
input:focus-visible { outline-offset: -1px; }
input[aria-invalid] { border-color: var(--error); outline-color: var(--error); }
.error { color: var(--error); font-size: 0.875rem; }
form > .error { padding: 15px; border-radius: 10px; background: var(--card); }
button, .button { border: 0; font: inherit; font-weight: 600; cursor: pointer; }
.reveal { position: absolute; inset: 0 0 0 auto; padding: 0 15px; border-radius: 10px; background: none;
  color: var(--brand); font-size: 0.875rem; }
.button { display: grid; place-items: center; min-height: 50px; border-radius: 25px; background: var(--brand);
  color: var(--on-brand); text-decoration: none; }
.link { justify-self: center; padding: 12px; margin: -10px; color: var(--brand); font-size: 0.875rem; font-weight: 600; }
a:active, button:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--brand); outline-offset: 2px; }
`;

/**
 * Adds the Show buttons, carries a typed email from one form to the next,
 * and holds back a second submit, which would find the sign-in already used.
 */
export const SCRIPT = /* js */ `
const [form] = document.forms;
for (const reveal of document.querySelectorAll('.reveal')) {
  const input = reveal.previousElementSibling;
  reveal.hidden = false;
  reveal.onclick = () => {
    const show = input.type === 'password';
    input.type = show ? 'text' : 'password';
    reveal.textContent = show ? 'Hide' : 'Show';
    reveal.ariaLabel = reveal.ariaLabel.replace(/^\\w+/, reveal.textContent);
  };
}
form.email.value ||= sessionStorage.getItem('typed-email') ?? '';
sessionStorage.removeItem('typed-email');
for (const link of document.links) link.onclick = () => sessionStorage.setItem('typed-email', form.email.value);
let sentAt = 0;
form.onsubmit = (event) => {
  if (Date.now() - sentAt < 5000) event.preventDefault();
  else sentAt = Date.now();
};
`;
