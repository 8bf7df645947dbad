const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const here = path.dirname(require.resolve('./package.json'));

module.exports = { ...getDefaultConfig(here), watchFolders: [path.dirname(here)] };
