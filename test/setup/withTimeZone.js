const DEFAULT_ZONE = 'UTC';

function setTimeZone(zone) {
  process.env.TZ = zone;
}

/**
 * A test sees only a copy of `process.env`, so its environment has to change
 * the zone for it. Every test starts in UTC.
 */
exports.withTimeZone = Environment =>
  class extends Environment {
    async setup() {
      await super.setup();
      setTimeZone(DEFAULT_ZONE);
      this.global.setProcessTimeZone = setTimeZone;
    }

    handleTestEvent(event) {
      if (event.name === 'test_done') {
        setTimeZone(DEFAULT_ZONE);
      }
    }
  };
