// Expo SDK 58 uses built-ins that Node 20 lacks. For edge cases of the specification, core-js would also
// replace these functions with much slower ones.
require('core-js/configurator')({
  useNative: ['Array#push', 'Array#splice', 'Array#unshift', 'JSON.parse', 'JSON.stringify'],
});
require('core-js/stable');
