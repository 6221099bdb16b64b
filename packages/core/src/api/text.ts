import { z } from 'zod';

/** Control characters, and halves of a surrogate pair, neither of which can be stored or shown. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/u;

/** A name as people type or paste it: stray spaces and line breaks are tidied, not refused. */
export function lineOfText(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1)
    .max(maxLength)
    .refine((text) => !UNPRINTABLE.test(text), 'Must not contain control characters');
}
