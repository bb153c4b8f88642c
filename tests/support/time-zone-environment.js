const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test's own `process.env` is a copy, so only its environment can really change the zone. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalZone;
    await super.teardown();
  }
};
