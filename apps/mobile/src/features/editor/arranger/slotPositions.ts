import { type Change, MAX_POSITION_LENGTH, type Slot, updateSlot } from '@stepjam/core/song';

const DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
/** A position ends in this much of its slot's id, so that two people seldom pick the same one. */
const ID_DIGITS = 3;

export interface Placement {
  position: string;
  /** What the other slots must do to make room. Almost always nothing. */
  makeRoom: Change[];
}

/** Finds the position that puts a slot at `index` among the others, which are in order. */
export function placeAmong(others: readonly Slot[], slotId: string, index: number): Placement {
  const between = positionBetween(others[index - 1]?.position ?? '', others[index]?.position);
  if (between !== undefined) return { position: between + slotId.slice(-ID_DIGITS), makeRoom: [] };

  const makeRoom = others.map(({ id }, otherIndex) => {
    const newIndex = otherIndex < index ? otherIndex : otherIndex + 1;
    return updateSlot(id, { position: evenPosition(newIndex) });
  });
  return { position: evenPosition(index), makeRoom };
}

/** Reads positions as fractions in base 62. Equal ones have nothing between them. */
function positionBetween(before: string, after: string | undefined): string | undefined {
  let position = '';
  let ceiling = after;

  for (let place = 0; place < MAX_POSITION_LENGTH - ID_DIGITS; place++) {
    const low = digitAt(before, place);
    const high = ceiling === undefined ? DIGITS.length : digitAt(ceiling, place);
    if (high - low > 1) return position + DIGITS.charAt(Math.floor((low + high) / 2));

    position += DIGITS.charAt(low);
    // From here on, any digits keep the position below `after`.
    if (high > low) ceiling = undefined;
  }
  return undefined;
}

function digitAt(position: string, place: number): number {
  return DIGITS.indexOf(position[place] ?? '0');
}

function evenPosition(index: number): string {
  return `V${String(index).padStart(2, '0')}`;
}
