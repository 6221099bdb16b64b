import type { Language } from '@stepjam/core/api/auth';

const STYLES = {
  day: { day: 'numeric', month: 'long' },
  moment: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type FormatDate = (date: string | number, style: keyof typeof STYLES) => string;

/** In the app's language, as the phone's region writes it: "7 Jan, 22:05" or "Jan 7, 10:05 PM". */
export function createFormatDate(language: Language, phoneTags: readonly string[]): FormatDate {
  const locale = phoneTags.find((tag) => tag.startsWith(`${language}-`)) ?? language;

  return (date, style) => new Date(date).toLocaleString(locale, STYLES[style]);
}
