export interface Html {
  markup: string;
}

type Part = string | Html | false | null | undefined | Part[];

const escapeHtml = (text: string) =>
  text.replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);

function markupOf(part: Part): string {
  if (!part) return '';
  if (Array.isArray(part)) return part.map(markupOf).join('');
  return typeof part === 'string' ? escapeHtml(part) : part.markup;
}

/** A template in which every string stays text. */
export const html = (pieces: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: String.raw({ raw: pieces }, ...parts.map(markupOf)),
});
