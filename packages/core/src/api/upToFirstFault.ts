import { z } from 'zod';

/** So few items cannot hold enough faults to be worth a second pass. */
const MAX_SHORT_LENGTH = 8;

/** A list that is refused at its first bad item. Describing a million faults would take minutes. */
export function upToFirstFault<Item>(list: z.ZodArray<z.ZodType<Item>>): z.ZodType<Item[]> {
  return z.preprocess((input): unknown => {
    if (!Array.isArray(input) || input.length <= MAX_SHORT_LENGTH) return input;

    const index = input.findIndex((item) => !list.element.validate(item));
    return index === -1 ? input : input.slice(0, index + 1);
  }, list);
}
