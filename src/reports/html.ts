/** Markup that is safe to embed without escaping. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return String(value ?? '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value that is not itself `Html`. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((text, index) => text + renderValue(values[index])).join(''));
}

/** A template tag for the app's own styles. It escapes nothing and collapses white space. */
export function css(strings: TemplateStringsArray, ...values: (string | number)[]): string {
  return String.raw(strings, ...values)
    .replace(/\s+/g, ' ')
    .trim();
}
