import {v4 as newId} from 'uuid';
import {contentsAsChanges, type Contents} from '../domain/contents';
import {DETAILS_ID, detailsOf, emptyHousehold} from '../domain/household';
import {applyChanges} from '../domain/merge';
import {RuleError} from '../domain/ruleError';
import {FORMAT_VERSION, type Draft, type Unstamped} from '../types/change';
import type {Details} from '../types/records';
import type {StorageEntries} from '../types/services';
import type {OnProgress} from '../utils/slices';
import type {AppStore} from './appStore';
import {commit, requireHousehold, saveChanges, toChange} from './commit';
import {newRoomDraft, type NewRoom} from './roomActions';
import {changedEntries} from './saving/changedEntries';
import {FORMAT_KEY, householdIdIn, listingKey} from './saving/keys';
import {changeSettings} from './settingsActions';
import {makePrivate} from './sharingActions';

/** Adds a household, with its first room if given, and switches to it. */
export function addHousehold(
  app: AppStore,
  name: string,
  firstRoom?: NewRoom,
): string {
  const {clock, locale} = app.services;
  const household = emptyHousehold(newId());
  const details: Unstamped<Details> = {
    type: 'details',
    id: DETAILS_ID,
    name,
    currency: locale.currency,
    createdAt: clock.now(),
  };
  const {records = [], events}: Draft = firstRoom
    ? newRoomDraft(newId(), firstRoom, clock.now())
    : {};
  const draft = {records: [details, ...records], events};
  const change = toChange(app, household, draft);
  saveChanges(app, household, [change], listingEntries(household.id));
  switchHousehold(app, household.id);
  return household.id;
}

/** Brings contents in as a household of their own, and switches to it. */
export async function importHousehold(
  app: AppStore,
  contents: Contents,
  onProgress?: OnProgress,
): Promise<string> {
  const changes = contentsAsChanges(contents, newId);
  let household = emptyHousehold(newId());
  for (const [index, change] of changes.entries()) {
    const before = household;
    household = applyChanges(before, [change]);
    await app.writes.save(changedEntries(before, household, [change]));
    onProgress?.((index + 1) / changes.length);
  }
  // Listed last, so that a kill part-way leaves no half of a household.
  saveChanges(app, household, [], listingEntries(household.id));
  switchHousehold(app, household.id);
  await app.writes.settled();
  return household.id;
}

export function switchHousehold(app: AppStore, householdId: string): void {
  changeSettings(app, {activeHouseholdId: householdId});
}

export function editHousehold(
  app: AppStore,
  householdId: string,
  edits: Partial<Pick<Details, 'name' | 'currency'>>,
): void {
  const household = requireHousehold(app, householdId);
  // Its stand-in name and currency would replace the real ones on every phone.
  if (household.details.size === 0 && app.getState().sharing.has(householdId)) {
    throw new RuleError(
      'This home has not arrived yet. Try again once it has synced.',
    );
  }
  commit(app, householdId, {records: [{...detailsOf(household), ...edits}]});
}

/** Removes a household from this phone. A shared one is first made private. */
export function forgetHousehold(
  app: AppStore,
  householdId: string,
): Promise<void> {
  makePrivate(app, householdId);
  // Unlisted first, so that the next start finishes what a kill cuts short.
  app.writes.remove([listingKey(householdId)]);
  const households = new Map(app.getState().households);
  households.delete(householdId);
  app.setState({households});
  return app.writes.removeWhere(key => householdIdIn(key) === householdId);
}

/** Writing these is what makes a household exist at the next start. */
export function listingEntries(householdId: string): StorageEntries {
  return {
    [FORMAT_KEY]: JSON.stringify(FORMAT_VERSION),
    [listingKey(householdId)]: JSON.stringify(true),
  };
}
