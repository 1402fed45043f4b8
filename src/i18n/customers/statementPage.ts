import type { WordedStatement } from './letters';

const STYLE = `
@page { margin: 16mm; }
body { margin: 0; color: #111; font: 10.5pt/1.4 system-ui, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
header { display: flex; justify-content: space-between; gap: 10mm; border-bottom: 2px solid #111; padding-bottom: 3mm; }
header div { flex: none; text-align: right; }
h1, h2, h3, p { margin: 0; }
h1 { font-size: 17pt; }
h2, h3 { font-size: 12pt; }
section { margin: 6mm 0; }
table { border-collapse: collapse; font-variant-numeric: tabular-nums; }
tr, .totals { break-inside: avoid; }
th, td { padding: 1.4mm 2mm; text-align: right; vertical-align: top; white-space: nowrap; }
.lines { width: 100%; }
.lines th { border-bottom: 1px solid #111; }
.lines td { border-bottom: 1px solid #ccc; }
.lines tr > :nth-child(2) { width: 100%; text-align: left; white-space: normal; }
tr > :first-child { text-align: left; }
.totals { margin: 6mm 0 6mm auto; min-width: 85mm; }
.totals tr:last-child { border-top: 2px solid #111; font-size: 12pt; font-weight: bold; }`;

/** All text enters the page through here, so that none of it is read as markup. */
function element(tag: string, text: string): string {
  return `<${tag}>${text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)}</${tag}>`;
}

function row(cells: readonly string[], tag = 'td'): string {
  return `<tr>${cells.map((cell) => element(tag, cell)).join('')}</tr>`;
}

/** A whole HTML page to print. It loads nothing. */
export function statementPage(worded: WordedStatement): string {
  const { title, station, customer, area, days, columns, rows, nothing, totals, gcash } = worded;
  const lines = `<table class="lines"><thead>${row(columns, 'th')}</thead>
<tbody>${rows.map((cells) => row(cells)).join('\n')}</tbody></table>`;
  return `<!DOCTYPE html>
<html><head><meta charset="utf-8">${element('title', `${title}, ${customer}`)}<style>${STYLE}</style></head><body>
<header>${element('h1', station)}<div>${element('h2', title)}${element('p', days)}</div></header>
<section>${element('h3', customer)}${element('p', area)}</section>
${nothing ? element('p', nothing) : lines}
<table class="totals">${totals.map(({ label, amount }) => row([label, amount])).join('')}</table>
${element('p', gcash)}
</body></html>`;
}
