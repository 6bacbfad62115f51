const { createJestProject } = require('./tests/helpers/createJestProject');

module.exports = {
  projects: [createJestProject('ios'), createJestProject('android')],
  testTimeout: 60_000,
};
