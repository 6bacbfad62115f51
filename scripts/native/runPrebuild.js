const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_DIRECTORY, runExpo } = require('./runExpo');

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'targets'];

/**
 * Generates ios/ and android/ in `outputDirectory`, from a copy of the project: prebuild also
 * rewrites package.json and targets/, and the work tree may hold a developer's native projects.
 */
function runPrebuild(outputDirectory) {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runExpo('cli', ['prebuild', '--no-install'], outputDirectory);
}

module.exports = { runPrebuild };
