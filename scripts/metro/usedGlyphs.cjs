const GLYPHS = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json');

const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const SOURCES = ['src', 'node_modules/@satoshi-ltd/nano-design/src'];

const quotedWords = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .flatMap((file) => readFileSync(join(folder, file), 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []);

// Writes a table of only those icons whose whole names appear in the source, out of more than 7,000.
const writeUsedGlyphs = (root, file) => {
  const words = new Set(SOURCES.flatMap((folder) => quotedWords(join(root, folder))));
  const used = Object.entries(GLYPHS).filter(([name]) => words.has(name));

  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(Object.fromEntries(used)));

  return file;
};

module.exports = { writeUsedGlyphs };
