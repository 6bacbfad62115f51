const { execFileSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs one of the expo package's executables and returns its stdout. A failure includes stderr. */
function runExpo(executable, args, workingDirectory = PROJECT_DIRECTORY) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${executable}`), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 64 * 1024 * 1024,
  });
}

module.exports = { PROJECT_DIRECTORY, runExpo };
