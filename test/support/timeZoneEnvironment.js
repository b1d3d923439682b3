const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds the global `setTimeZone(name)`, and resets the zone to UTC before each test. A test cannot
 * set `process.env.TZ` itself, because its sandbox holds only a copy of the environment.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') this.global.setTimeZone('UTC');
  }
};
