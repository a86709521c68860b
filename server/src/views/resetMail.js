/** Renders the password reset mail as `{ subject, text, html }`. */
export function renderResetMail({ t, locale, link, code, validMinutes }) {
  const introduction = t('resetMail.introduction');
  const codeInstructions = t('resetMail.codeInstructions');
  const validity = t('resetMail.validity', { minutes: validMinutes });
  const disclaimer = t('resetMail.disclaimer');

  return {
    subject: t('resetMail.subject'),
    text: [introduction, link, codeInstructions, code, validity, disclaimer].join('\n\n'),
    // Mail clients ignore style sheets, so the styles are inline.
    html: `<div lang="${locale}" style="max-width:480px;margin:auto;font:15px/1.6 system-ui,sans-serif">
<p style="padding:20px 24px;border-radius:20px;background:#0B2253;color:#FFFFFF;font-size:22px;font-weight:800">Nokori</p>
<p>${introduction}</p>
<p><a href="${link}" style="display:block;padding:14px;border-radius:16px;background:#173B8C;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">${t('resetMail.action')}</a></p>
<p>${codeInstructions}</p>
<p style="padding:14px;border-radius:14px;background:#EEF4FF;color:#0F172A;font:700 16px monospace;text-align:center">${code}</p>
<p>${validity}</p>
<p>${disclaimer}</p>
</div>`,
  };
}
