import {touch, touchOneOf} from './database';

const INTERVAL = 3000;

/**
 * The emulator misses a few in a hundred of the writes that land while a
 * listener is starting, until something that it covers is written again. This
 * keeps touching all that the phones listen to. Returns a way to stop.
 */
export function keepNudging(serverIds: () => Promise<string[]>) {
  async function nudge() {
    for (const serverId of new Set(await serverIds())) {
      const household = `households/${serverId}`;
      // A household can be deleted at any moment.
      await Promise.allSettled([
        touch(household),
        touchOneOf(`${household}/members`),
        touchOneOf(`${household}/changes`),
      ]);
    }
  }

  const timer = setInterval(nudge, INTERVAL);
  return () => clearInterval(timer);
}
