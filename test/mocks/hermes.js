// What Node has and Hermes lacks, so that code which needs it fails here as it would there.
const TypedArray = Object.getPrototypeOf(Int8Array);

[
  [Intl, 'DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf'],
  [Intl.DateTimeFormat.prototype, 'formatRange formatRangeToParts'],
  [Intl.NumberFormat.prototype, 'formatRange formatRangeToParts formatToParts'],
  [Array.prototype, 'toSorted'],
  [TypedArray.prototype, 'toReversed toSorted with'],
  [Set.prototype, 'difference intersection isDisjointFrom isSubsetOf isSupersetOf symmetricDifference union'],
  [globalThis, 'crypto FinalizationRegistry SharedArrayBuffer WebAssembly'],
].forEach(([owner, names]) => names.split(' ').forEach((name) => delete owner[name]));

// With Node's Buffer in sight, this library would take Expo's UTF-8 decoder for a complete one. A phone has no Buffer.
jest.mock('../../node_modules/@exodus/bytes/fallback/platform.native.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('../../node_modules/@exodus/bytes/fallback/platform.native.js');
  } finally {
    globalThis.Buffer = Buffer;
  }
});
