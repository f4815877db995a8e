import { eachInSteps, finish, type Steps } from '@/rules/steps';

/** Markup that is safe to place in a page as it is. */
export interface Html {
  markup: string;
}

export type Content = Html | string | number | false | undefined | readonly Content[];

function markupOf(content: Content): string {
  if (content === false || content === undefined) return '';
  if (typeof content !== 'object')
    return String(content).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return 'markup' in content ? content.markup : content.map(markupOf).join('');
}

/** A template whose values are escaped, so that the user's text stays text. */
export function markup(parts: TemplateStringsArray, ...values: Content[]): Html {
  return { markup: parts.reduce((page, part, i) => page + markupOf(values[i - 1]) + part) };
}

/** `kind` is a class, for the columns' widths. Headings repeat on each page, so they name their subject. */
export function* longTable<Item>(
  kind: string,
  headings: Content[],
  items: Item[],
  cellsOf: (item: Item) => Content[],
): Steps<Html> {
  const head = headings.map((heading) => markup`<th>${heading}</th>`);
  const body: Html[] = [];
  yield* eachInSteps(items, (item) =>
    body.push(markup`<tr>${cellsOf(item).map((cell) => markup`<td>${cell}</td>`)}</tr>\n`),
  );
  return markup`<table class="${kind}"><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`;
}

export function table(kind: string, headings: Content[], rows: Content[][]): Html {
  return finish(longTable(kind, headings, rows, (cells) => cells));
}
