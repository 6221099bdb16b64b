import type { Language } from '@stepjam/core/api/auth';

/** Every mail has this shape: a reason, one thing to do, and what if it was not expected. */
export interface Wording {
  subject: string;
  body: string;
  action: string;
  /** Introduces the code, in a mail that has one. */
  codeHint?: string;
  footnote: string;
}

export interface Letter extends Wording {
  to: string;
  language: Language;
  url: string;
  code?: string;
}

/** In groups of four, which are easier to read off and type. */
export function groupCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$& ');
}

export function letterText({ body, action, url, codeHint, code, footnote }: Letter): string {
  const codeParagraphs = code ? [`${codeHint}\n${groupCode(code)}`] : [];
  return [body, `${action}:\n${url}`, ...codeParagraphs, footnote].join('\n\n');
}
