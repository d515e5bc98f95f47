import type {Settings} from '../types/settings';
import type {AppStore} from './appStore';
import {SETTINGS_KEY} from './saving/keys';

export function changeSettings(app: AppStore, edits: Partial<Settings>): void {
  const settings = {...app.getState().settings, ...edits};
  app.writes.save({[SETTINGS_KEY]: JSON.stringify(settings)});
  app.setState({settings});
}

/** Hides the notice. The copies of the damaged values stay. */
export function acknowledgeDamage(app: AppStore): void {
  changeSettings(app, {seenDamage: app.getState().damagedKeys});
}
