const ESCAPED_CHARACTERS = /[&<>"']/g;

/** HTML that is safe to embed. Only `markup` creates it. */
export interface Markup {
  readonly source: string;
}

type MarkupValue = Markup | Markup[] | string | number | null;

function toSource(value: MarkupValue): string {
  if (value === null) return '';
  if (Array.isArray(value)) return value.map(toSource).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(ESCAPED_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so user text cannot become markup. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  const parts = literals.map((literal, index) => literal + toSource(values[index] ?? null));
  return { source: parts.join('') };
}
