// Metro compiles the NativeWind stylesheet. Under Jest it is an empty module; see nativeStyles.ts.
module.exports = { process: () => ({ code: '' }) };
