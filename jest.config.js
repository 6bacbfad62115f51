const { createJestProject } = require('./tests/helpers/createJestProject');

// The expected dates and times are in UTC.
process.env.TZ = 'UTC';

module.exports = {
  projects: [createJestProject('ios'), createJestProject('android')],
  testTimeout: 60_000,
};
