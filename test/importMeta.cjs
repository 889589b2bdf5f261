const { dirname } = require('node:path');
const { pathToFileURL } = require('node:url');

// Jest loads modules as CommonJS, which has no import.meta.
module.exports = ({ types }) => ({
  visitor: {
    MetaProperty(path, { filename }) {
      if (path.node.meta.name !== 'import') return;

      path.replaceWith(types.valueToNode({ url: pathToFileURL(filename).href, dirname: dirname(filename), filename }));
    },
  },
});
