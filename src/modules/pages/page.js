import { encode } from 'uqr';

import { markup } from './markup.js';
import { style } from './page.style.js';
import { TEXT } from '../strings/index.js';

const { pages } = TEXT.transfer;
// The blank border that a scanner needs, in modules.
const QUIET = 4;

const qrMarkup = (text) => {
  const { data, size } = encode(text, { border: QUIET, ecc: 'M' });
  const path = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
  const box = `0 0 ${size} ${size}`;

  return markup`<figure class="code"><svg viewBox="${box}" shape-rendering="crispEdges" role="img" aria-label="${
    pages.wifiCode
  }"><path d="${path.join('')}"/></svg><figcaption>${pages.wifiCode}</figcaption></figure>`;
};

const valueMarkup = ({ href, lines, numbered, value }) => {
  if (href) return markup`<a href="${href}">${value}</a>`;
  if (!lines) return value;

  const listed = lines.map((line) => markup`<li>${line}</li>`);

  return numbered ? markup`<ol>${listed}</ol>` : markup`<ul>${listed}</ul>`;
};

const rowMarkup = (row) =>
  markup`<tr><th>${row.label}</th><td class="${row.exact && 'exact'}">${valueMarkup(row)}</td></tr>`;

const entryMarkup = ({ done, text }) => markup`<li><span class="box">${done && '✓'}</span>${text}</li>`;

const pictureMarkup = ({ name, uri }) =>
  markup`<figure class="picture"><img alt="" src="${uri}"><figcaption>${name}</figcaption></figure>`;

const blockMarkup = ({ caption, entries, pictures = [], rows = [], title, wifi }) => markup`<article>
${wifi && qrMarkup(wifi)}<h3>${title}</h3>${caption && markup`<p class="muted">${caption}</p>`}
${rows.length > 0 && markup`<table>${rows.map(rowMarkup)}</table>`}
${entries && markup`<ul class="ticks">${entries.map(entryMarkup)}</ul>`}${pictures.map(pictureMarkup)}
</article>`;

const sectionMarkup = ({ blocks, heading }) =>
  markup`${heading && markup`<h2>${heading}</h2>`}${blocks.map(blockMarkup)}`;

// One self-contained document for any sheet from `sheets.js`.
const pageOf = ({ caption, intro, sections, title, words }) =>
  markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
<title>${title}</title>${style}</head><body>
<header><h1>${title}</h1><p class="muted">${caption}</p></header>
${intro && markup`<p class="intro">${intro}</p>`}
${words && markup`<ol class="words">${words.map((word) => markup`<li>${word}</li>`)}</ol>`}
${sections.map(sectionMarkup)}
</body></html>`.source;

export { pageOf };
