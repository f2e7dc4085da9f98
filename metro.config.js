const path = require('node:path');
const {escapeRegExp} = require('es-toolkit');
const {getDefaultConfig} = require('expo/metro-config');

// server/dev stays visible, because the preview draws its demo map.
const EXCLUDED_DIRECTORIES = [
  'server/node_modules',
  'server/src',
  'server/dist',
  'server/.cache',
  'screenshots',
  'test-results',
];

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [
  config.resolver.blockList,
  EXCLUDED_DIRECTORIES.map(name => new RegExp(`^${escapeRegExp(path.join(__dirname, name))}(/|$)`)),
].flat();

module.exports = config;
