import { markup } from './markup.js';

// Ink on paper, in fonts that every device has, since a page may load nothing.
const style = markup`<style>
@page { margin: 16mm; }
* { box-sizing: border-box; margin: 0; }
body { color: #000; background: #fff; font: 11pt/1.4 system-ui, 'Helvetica Neue', Arial, sans-serif; overflow-wrap: anywhere; }
@media screen { body { max-width: 50em; margin: auto; padding: 16px; } }
h1, h2 { font-family: Georgia, 'Noto Serif', serif; line-height: 1.15; break-after: avoid; }
h1 { font-size: 26pt; }
h2 { font-size: 16pt; margin-top: 16pt; }
h3 { font-size: 13pt; break-after: avoid; }
header { border-bottom: 2pt solid #000; padding-bottom: 8pt; }
.muted, th { color: #555; }
.intro { margin-top: 10pt; white-space: pre-wrap; }
article { display: flow-root; border-bottom: 0.5pt solid #bbb; padding: 9pt 0; break-inside: avoid; }
table { border-collapse: collapse; margin-top: 3pt; }
tr, li, figure { break-inside: avoid; }
th, td { padding: 2pt 0; text-align: start; vertical-align: baseline; }
th { width: 115pt; min-width: 115pt; padding-inline-end: 10pt; font-size: 10pt; font-weight: 400; }
td, .ticks li { white-space: pre-wrap; }
ol, ul { padding-inline-start: 18pt; }
.exact, .words { font-family: ui-monospace, Menlo, 'DejaVu Sans Mono', monospace; font-variant-ligatures: none; }
.ticks { list-style: none; padding: 3pt 0 0; }
.ticks li { position: relative; padding: 3pt 0 3pt 20pt; }
.box { position: absolute; left: 0; top: 5pt; width: 11pt; height: 11pt; border: 1pt solid #000; border-radius: 2pt; font-size: 9pt; line-height: 9pt; text-align: center; }
figcaption { color: #555; font-size: 9pt; }
.code { float: right; width: 110pt; margin-left: 10pt; text-align: center; }
.code svg { display: block; }
.picture { display: inline-block; margin: 6pt 8pt 0 0; vertical-align: top; }
.picture img { display: block; max-width: 240pt; max-height: 200pt; }
.words { columns: 3; margin: 18pt 0; padding: 14pt; border: 1.5pt solid #000; border-radius: 8pt; font-size: 14pt; line-height: 2.2; list-style-position: inside; }
.words li::marker { color: #555; font-size: 10pt; }
a { color: inherit; }
</style>`;

export { style };
