import {v5 as uuidFromText} from 'uuid';
import {z} from 'zod';
import type {StorageEntries} from '../../types/services';
import {parseJson} from '../../utils/json';
import type {AppStore} from '../appStore';
import {damagedKey} from './keys';

/**
 * Reads stored JSON, by key. A value that does not fit the schema is left out,
 * copied aside so that no later write can destroy it, and reported.
 */
export async function readValues<Value>(
  app: AppStore,
  keys: string[],
  schema: z.ZodType<Value, Value>,
): Promise<Map<string, Value>> {
  const {storage} = app.services;
  const stored = await storage.getMany(keys);
  const values = new Map<string, Value>();
  const damaged: StorageEntries = {};

  for (const key of keys) {
    const text = stored[key];
    if (typeof text !== 'string') {
      continue;
    }
    const value = parseJson(text);
    if (z.validate(schema, value)) {
      values.set(key, value);
    } else {
      damaged[damagedKey(key, fingerprintOf(text))] = text;
    }
  }

  const found = Object.keys(damaged);
  if (found.length > 0) {
    await storage.setMany(damaged);
    app.setState(({damagedKeys}) => ({
      damagedKeys: [...new Set([...damagedKeys, ...found])],
    }));
  }
  return values;
}

/** The same damage gets the same key at every start, so it is copied once. */
function fingerprintOf(text: string): string {
  // As JSON, because text cut in the middle of an emoji has no UTF-8 form.
  return uuidFromText(JSON.stringify(text), uuidFromText.URL);
}
