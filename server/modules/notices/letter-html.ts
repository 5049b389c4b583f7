import escape from 'escape-html';
import type { Letter } from './letter';

// Mail programs ignore style sheets, so each element carries its own.
const STYLES = {
  page: 'margin:0;padding:24px 12px;background:#EBEDF0;color:#1B1B1C;font:16px/1.5 Montserrat,-apple-system,Segoe UI,Roboto,Arial,sans-serif',
  slab: 'max-width:480px;margin:0 auto;padding:28px 24px;border-radius:24px;background:#FFFFFF;overflow-wrap:anywhere',
  brand: 'margin:0 0 20px;font-size:20px;font-weight:700;color:#203686',
  heading: 'margin:0 0 8px;font-size:22px;line-height:1.3',
  message: 'margin:0 0 20px',
  figure:
    'margin:0 0 20px;padding:16px;border-radius:12px;background:#E1F0FF;color:#203686;font-size:32px;font-weight:700;text-align:center',
  facts:
    'width:100%;margin:0 0 20px;padding:8px 16px;border-radius:12px;background:#F2F4F7;font-size:14px',
  label: 'min-width:4.5em;padding:6px 8px 6px 0;color:#63646E;font-weight:400;text-align:left',
  value: 'padding:6px 0;font-weight:600;text-align:right',
  button:
    'display:block;padding:14px;border-radius:12px;background:#203686;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none',
  footer: 'max-width:480px;margin:16px auto 0;color:#63646E;font-size:13px;text-align:center',
};

/** The only way that words get into the page, so that what people typed stays text. */
function element(tag: string, style: keyof typeof STYLES, text: string): string {
  return `<${tag} style="${STYLES[style]}">${escape(text)}</${tag}>`;
}

function factsTable(facts: Letter['facts'] = []): string {
  const rows = facts.map(
    ({ label, value }) =>
      `<tr>${element('th', 'label', label)}${element('td', 'value', value)}</tr>`,
  );
  return rows.length > 0 ? `<table style="${STYLES.facts}">${rows.join('\n')}</table>` : '';
}

export function letterHtml(letter: Letter, url: string, signature: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(letter.subject)}</title>
</head>
<body style="${STYLES.page}">
<div style="${STYLES.slab}">
${element('p', 'brand', 'Tidecall')}
${element('h1', 'heading', letter.subject)}
${element('p', 'message', letter.message)}
${letter.figure ? element('p', 'figure', letter.figure) : ''}
${factsTable(letter.facts)}
<a href="${escape(url)}" style="${STYLES.button}">${escape(letter.link.label)}</a>
</div>
${element('p', 'footer', signature)}
</body>
</html>`;
}
