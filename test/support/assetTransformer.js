const path = require('node:path');

/** Loads an asset as `{ uri: '<asset id>' }`, so that a test can tell which clip was played. */
module.exports = {
  process(_source, filePath) {
    const segments = filePath.split(path.sep);
    const assetId = segments
      .slice(segments.lastIndexOf('assets') + 2)
      .join('/')
      .replace(/\.\w+$/, '');
    return { code: `module.exports = ${JSON.stringify({ uri: assetId })};` };
  },
};
