// Takes from Jest's sandbox what Hermes lacks, so that a dependency which needs it fails here too.
const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const MISSING = [
  [globalThis, ['crypto']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [
    iteratorPrototype,
    [
      'drop',
      'every',
      'filter',
      'find',
      'flatMap',
      'forEach',
      'map',
      'reduce',
      'some',
      'take',
      'toArray',
    ],
  ],
  [
    Intl,
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ],
  ],
];

for (const [owner, names] of MISSING) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
