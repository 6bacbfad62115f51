const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');

const { PROJECT_DIRECTORY } = require('./runExpo');

const SOURCE_DIRECTORIES = ['modules', 'targets'];
const LANGUAGE_BY_EXTENSION = { '.kt': 'kotlin', '.swift': 'swift' };

registerDynamicLanguage({ kotlin, swift });

function listSourceFiles() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    fs
      .readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true })
      .map((file) => path.join(directory, file)),
  ).filter(
    (file) =>
      path.extname(file) in LANGUAGE_BY_EXTENSION && !file.split(path.sep).includes('build'),
  );
}

// The parser represents an unexpected token as an ERROR node and a missing one as an empty leaf.
function findErrorNodes(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [node];
  }
  return node.children().flatMap(findErrorNodes);
}

function findSyntaxErrors(file) {
  const source = fs.readFileSync(path.join(PROJECT_DIRECTORY, file), 'utf8');
  const root = parse(LANGUAGE_BY_EXTENSION[path.extname(file)], source).root();
  return findErrorNodes(root).map((node) => `${file}:${node.range().start.line + 1}`);
}

/** Parses every Swift and Kotlin source. This finds no type or name errors. */
function checkSyntax() {
  const files = listSourceFiles();
  assert.ok(files.length > 0, `No native source found in ${SOURCE_DIRECTORIES.join(' or ')}.`);
  const errors = files.flatMap(findSyntaxErrors);
  assert.ok(errors.length === 0, `Syntax errors at:\n${errors.join('\n')}`);
  console.log(`Syntax: ${files.length} Swift and Kotlin files parse.`);
}

module.exports = { checkSyntax };
