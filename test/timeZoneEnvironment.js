const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives tests `setTimeZone(name)`. A test's `process.env` is a copy, so only code outside the sandbox can change the
 * zone that `Date` uses.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = name => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.originalTimeZone;
    }
    await super.teardown();
  }
};
