import { hash } from 'node:crypto';

const STYLE = `
:root { color-scheme: light dark; --background: #F8FAFC; --card: #FFFFFF; --border: #E2E8F0;
  --text: #0F172A; --secondary: #475569; --accent: #173B8C; --on-accent: #FFFFFF; --tint: #EEF4FF; }
@media (prefers-color-scheme: dark) {
  :root { --background: #0B1220; --card: #151F35; --border: #25324A; --text: #F1F5F9;
    --secondary: #CBD5E1; --accent: #93C5FD; --on-accent: #0B1220; --tint: #1E2A44; }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 1rem/1.55 system-ui, sans-serif; }
header { padding: 56px 24px 88px; border-radius: 0 0 28px 28px; color: #FFFFFF; text-align: center;
  background: linear-gradient(135deg, #0B2253, #173B8C); }
header strong { font-size: 2.25rem; font-weight: 800; }
main { width: min(100% - 32px, 420px); margin: -56px auto 32px; padding: 24px 20px;
  border: 1px solid var(--border); border-radius: 20px; background: var(--card); }
h1 { margin-bottom: 8px; font-size: 1.375rem; font-weight: 800; }
main p { color: var(--secondary); font-size: 0.9375rem; }
hr { margin: 24px 0; border: 0; border-top: 1px solid var(--border); }
a, button { display: block; width: 100%; margin-top: 16px; padding: 14px; border: 0;
  border-radius: 16px; font: inherit; font-weight: 700; text-align: center; cursor: pointer; }
a { background: var(--accent); color: var(--on-accent); text-decoration: none; }
button { background: var(--tint); color: var(--accent); }
a:active, button:active { opacity: 0.8; }
code { display: block; margin-top: 16px; padding: 14px 4px; border: 1px dashed var(--secondary);
  border-radius: 14px; font: 700 0.9375rem ui-monospace, monospace; text-align: center;
  overflow-wrap: anywhere; -webkit-user-select: all; user-select: all; }`;

// The code is in the URL's fragment, which only the browser sees. Only a touch device opens the
// app unasked, since a desktop browser would replace the page with an error.
const SCRIPT = `
const code = new URLSearchParams(location.hash.slice(1)).get('code') ?? '';
const copyButton = document.querySelector('button');
const appUrl = 'nokori://reset-password?code=' + encodeURIComponent(code);
const isValid = /^[A-Z0-9-]+$/.test(code);
document.getElementById(isValid ? 'valid' : 'incomplete').hidden = false;
document.querySelector('a').href = appUrl;
document.querySelector('code').textContent = code;
copyButton.addEventListener('click', async () => {
  await navigator.clipboard.writeText(code);
  copyButton.textContent = copyButton.dataset.copiedLabel;
});
if (isValid && matchMedia('(pointer: coarse)').matches) location.href = appUrl;`;

/** The Content-Security-Policy source that allows the page's inline script. */
export const RESET_PAGE_SCRIPT_SOURCE = `'sha256-${hash('sha256', SCRIPT, 'base64')}'`;

/** Renders the page behind the reset link. It interpolates translations and no request data. */
export function renderResetPage({ t, locale }) {
  return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="theme-color" content="#0B2253">
<link rel="icon" href="data:,">
<title>${t('resetPage.title')} | Nokori</title>
<style>${STYLE}</style>
</head>
<body>
<header><strong>Nokori</strong><p>${t('resetPage.tagline')}</p></header>
<main>
  <h1>${t('resetPage.title')}</h1>
  <section id="valid" hidden>
    <p>${t('resetPage.introduction')}</p>
    <a>${t('resetPage.openApp')}</a>
    <hr>
    <p>${t('resetPage.codeInstructions')}</p>
    <code></code>
    <button type="button" aria-live="polite" data-copied-label="${t('resetPage.copied')}">${t('resetPage.copy')}</button>
  </section>
  <p id="incomplete" hidden>${t('resetPage.incompleteLink')}</p>
  <noscript><p>${t('resetPage.scriptDisabled')}</p></noscript>
</main>
<script>${SCRIPT}</script>
</body>
</html>`;
}
