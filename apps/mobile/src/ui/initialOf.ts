export function initialOf(name: string): string {
  // Destructuring takes a whole code point, where an index would cut one in half.
  const [first = '?'] = name.trim();
  return first.toUpperCase();
}
