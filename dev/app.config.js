const path = require('node:path');

module.exports = {
  name: 'Leafkeep',
  slug: 'leafkeep-dev',
  version: '1.2.0',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: {
    bundler: 'metro',
    output: 'single',
    // Expo resolves a relative favicon path against the working directory, not the project root.
    favicon: path.join(__dirname, '../assets/generated/favicon.png'),
  },
  experiments: { reactCompiler: true },
};
