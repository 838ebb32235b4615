import escape from 'lodash/escape.js';

// Mail programs read only inline styles, and lay out reliably only with tables.
const FONT = 'font-family:Inter,-apple-system,Segoe UI,Roboto,Arial,sans-serif';
const STYLES = {
  page: `margin:0;padding:24px 12px;background:#F2F5F8;${FONT}`,
  card: 'width:100%;max-width:520px;margin:0 auto;border-spacing:0',
  brand:
    'padding:20px 28px;border-radius:12px 12px 0 0;background:#0077C8;color:#FFFFFF;font-size:22px;font-weight:700',
  bar: 'display:inline-block;width:7px;margin-right:2px;border-radius:2px',
  body: 'padding:28px 28px 12px;border-radius:0 0 12px 12px;background:#FFFFFF;color:#1B2733',
  heading: 'margin:0 0 16px;font-size:24px;line-height:30px',
  paragraph: 'margin:0 0 16px;font-size:16px;line-height:24px',
  code: 'margin:0 0 16px;padding:18px;border-radius:12px;background:#E6F2FB;color:#005A9C;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center',
  button:
    'display:block;margin:0 0 16px;padding:14px;border-radius:8px;background:#0077C8;color:#FFFFFF;font-size:16px;font-weight:600;text-align:center;text-decoration:none',
  footnote: 'padding:16px 28px;color:#566573;font-size:14px;line-height:20px',
};

const MARK = [
  [8, '#99C9E9'],
  [13, '#CCE4F4'],
  [19, '#FFFFFF'],
]
  .map(
    ([height, colour]) =>
      `<span style="${STYLES.bar};height:${height}px;background:${colour}"></span>`,
  )
  .join('');

const element = (tag, style, text, attributes = '') =>
  text
    ? `<${tag} style="${STYLES[style]}"${attributes}>${escape(text)}</${tag}>`
    : '';

const asHtml = ({subject, heading, paragraphs, code, button, footnote}) =>
  `<!doctype html>
<html lang="en-GB">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escape(subject)}</title></head>
<body style="${STYLES.page}">
<table role="presentation" style="${STYLES.card}">
<tr><td style="${STYLES.brand}">${MARK}&nbsp;Stepwell</td></tr>
<tr><td style="${STYLES.body}">
${element('h1', 'heading', heading)}
${paragraphs.map((text) => element('p', 'paragraph', text)).join('\n')}
${element('p', 'code', code)}
${element('a', 'button', button?.label, ` href="${escape(button?.url)}"`)}
</td></tr>
<tr>${element('td', 'footnote', footnote)}</tr>
</table>
</body>
</html>`;

const asText = ({heading, paragraphs, code, button, footnote}) =>
  [
    heading,
    ...paragraphs,
    code,
    button && `${button.label}: ${button.url}`,
    footnote,
  ]
    .filter(Boolean)
    .join('\n\n');

/**
 * An email in text and HTML from plain text: `{subject, heading, paragraphs,
 * code?, button?: {label, url}, footnote?}`.
 */
export const composeEmail = (content) => ({
  subject: content.subject,
  text: asText(content),
  html: asHtml(content),
});
