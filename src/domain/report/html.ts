import escapeHtml from 'escape-html';

/** Markup in which all text is escaped. Create it with `buildHtml`. */
export type Html = { readonly markup: string };

/** Strings and numbers are escaped, lists are concatenated, and null and false are omitted. */
export type HtmlContent = Html | string | number | null | false | readonly HtmlContent[];

function serializeContent(content: HtmlContent): string {
  if (content === null || content === false) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'markup' in content ? content.markup : content.map(serializeContent).join('');
}

/** A template tag that escapes every interpolated value that is not already `Html`. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  const parts = literals.map((literal, index) => literal + serializeContent(values[index] ?? null));
  return { markup: parts.join('') };
}
