const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_TIME_ZONE = 'America/New_York';

// A test's process.env is a copy, so only the environment can change TZ.
const setTimeZone = timeZone => {
  process.env.TZ = timeZone;
};

/** Adds the global `setTimeZone(timeZone)`, and resets the zone before each test. */
module.exports = class TestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent({name}) {
    if (name === 'test_start') {
      setTimeZone(DEFAULT_TIME_ZONE);
    }
  }
};
