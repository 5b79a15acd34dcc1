const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'Europe/Berlin';

/** Jest gives tests a copy of `process.env`, so only the environment can change the time zone. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    process.env.TZ = DEFAULT_TIME_ZONE;
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') process.env.TZ = DEFAULT_TIME_ZONE;
  }
};
