const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = process.env.TZ;

/**
 * Adds the global `setTimeZone(name)`, whose effect lasts until the test ends.
 * A test cannot set `TZ` itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = DEFAULT_TIME_ZONE;
  }
};
