const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../../..');

const resolveProjectPath = (...segments) =>
  path.resolve(PROJECT_ROOT, ...segments);

module.exports = {PROJECT_ROOT, resolveProjectPath};
