/** Markup that is safe to embed. */
export type Html = { markup: string };

type HtmlValue = string | number | Html | false | null | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null) return '';
  if (typeof value !== 'object')
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every string and number, so that a name cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.reduce((markup, literal, index) => markup + renderValue(values[index - 1]) + literal) };
}
