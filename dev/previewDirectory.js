const path = require('node:path');

/** Where the static preview is built and served from. */
const PREVIEW_DIRECTORY = path.resolve(
  __dirname,
  '..',
  process.env.PREVIEW_DIRECTORY ?? 'dist/web',
);

module.exports = { PREVIEW_DIRECTORY };
