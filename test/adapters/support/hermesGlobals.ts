// Import this before the code under test. It deletes the built-ins that Node has and Hermes lacks.
const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const MISSING_GLOBALS = [
  'Atomics',
  'BroadcastChannel',
  'CompressionStream',
  'crypto',
  'DecompressionStream',
  'MessageChannel',
  'SharedArrayBuffer',
  'WebAssembly',
];

for (const name of MISSING_INTL_MEMBERS) Reflect.deleteProperty(Intl, name);
for (const name of MISSING_GLOBALS) Reflect.deleteProperty(globalThis, name);
Reflect.deleteProperty(Array, 'fromAsync');
Reflect.deleteProperty(Array.prototype, 'toSorted');
