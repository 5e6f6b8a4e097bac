const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Starts every test in UTC. A test's own `process.env` is a copy, which cannot change the zone. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setTimeZone('UTC');
    this.global.setProcessTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      setTimeZone('UTC');
    }
  }
};
