import escapeHtml from 'escape-html';

/** Markup that is safe to send. Anything else that goes into a template is escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

export type Content = Html | string | number | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(render).join('');
  return content === false || content === null || content === undefined
    ? ''
    : escapeHtml(String(content));
}

export const html = (parts: TemplateStringsArray, ...values: Content[]): Html =>
  new Html(
    String.raw({ raw: parts.map((part) => part.replace(/\s+/g, ' ')) }, ...values.map(render)),
  );
