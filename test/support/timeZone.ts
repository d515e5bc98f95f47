declare function setProcessTimeZone(zone: string): void;

export const HONOLULU = 'Pacific/Honolulu';
export const BERLIN = 'Europe/Berlin';
export const AUCKLAND = 'Pacific/Auckland';

/** Moves the running test to another zone. The next test is in UTC again. */
export function setTimeZone(zone: string) {
  setProcessTimeZone(zone);
}

/** Runs the same tests behind UTC, near it and far ahead of it. */
export function describeInEachZone(title: string, defineTests: () => void) {
  describe.each([HONOLULU, BERLIN, AUCKLAND])(`${title} in %s`, zone => {
    beforeEach(() => setTimeZone(zone));
    defineTests();
  });
}
