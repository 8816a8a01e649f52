// Metro compiles the NativeWind stylesheet. Under Jest it is an empty module, so class names have no effect.
module.exports = { process: () => ({ code: '' }) };
