import type { DecimalMark } from '@/rules/decimals';
import { DISCLAIMER } from '@/rules/health/wording';
import { markup } from './html';

/** How this user writes numbers and times. */
export interface ReportConventions {
  decimalMark: DecimalMark;
  clock24: boolean;
  weekStart: 0 | 1;
}

// Printers drop backgrounds, so everything is drawn with type and rules.
export const STYLE = markup`<style>
@page {
  margin: 15mm;
  @bottom-left { content: "${DISCLAIMER}"; font: 8pt sans-serif; color: #555; }
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #555; }
}
body { max-width: 190mm; margin: 0 auto; color: #111; overflow-wrap: anywhere;
  font: 9.5pt/1.35 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  -webkit-text-size-adjust: 100%; }
h1, h2, h3, p { margin: 0; }
h1, h2 { color: #1a0f63; }
h1 { font-size: 21pt; }
h2 { margin: 20pt 0 6pt; padding-bottom: 3pt; border-bottom: 1pt solid; font-size: 13pt; }
h3 { margin-top: 8pt; font-size: 10.5pt; }
small, .quiet { color: #555; font-size: 8.5pt; font-weight: normal; }
h2 small, h3 small { margin-left: 6pt; }
.lead { font-size: 12pt; }
.written { white-space: pre-wrap; }
.together, tr { page-break-inside: avoid; }
h2, h3 { page-break-after: avoid; }
svg { display: block; width: 100%; }
svg text { fill: #555; font-size: 11px; }
table { width: 100%; margin-top: 8pt; border-collapse: collapse; table-layout: fixed;
  font-variant-numeric: tabular-nums; }
th, td { padding: 1.5pt 8pt 1.5pt 0; border-bottom: 0.5pt solid #ddd; text-align: left;
  vertical-align: top; }
th { border-color: #777; color: #555; font-size: 8.5pt; }
th:first-child { width: 22%; }
.readings th:last-child { width: 28%; }
.readings th:nth-child(2) { width: 11%; }
.overview td { padding-top: 2.5pt; padding-bottom: 2.5pt; font-size: 10.5pt; }
.overview th:first-child { width: 25%; }
.overview small { display: inline-block; }
.details { page-break-before: always; }
.summary th:first-child { width: 27%; }
.summary th:nth-child(2), .summary th:nth-child(3) { width: 13%; }
.answer { display: inline-block; min-width: 48%; padding-right: 1%; }
</style>`;
