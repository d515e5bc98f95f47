import {v4 as newId} from 'uuid';
import {applyChanges} from '../domain/merge';
import {RuleError} from '../domain/ruleError';
import {stampChange} from '../domain/stamp';
import type {Change, Draft} from '../types/change';
import type {Household} from '../types/household';
import type {StorageEntries} from '../types/services';
import type {AppStore} from './appStore';
import {changedEntries} from './saving/changedEntries';

/** Takes back the action that returned it. */
export type Undo = () => void;

/** Records one user action. It shows at once, and is saved in the background. */
export function commit(app: AppStore, householdId: string, draft: Draft): void {
  const household = requireHousehold(app, householdId);
  const change = toChange(app, household, draft);
  const outbox = app.sync.shared.get(householdId)?.outbox;
  saveChanges(app, household, [change], outbox?.entryFor(change));
  outbox?.add(change);
}

export function toChange(
  app: AppStore,
  household: Household,
  draft: Draft,
): Change {
  return stampChange(household, draft, {
    changeId: newId(),
    now: app.services.clock.now(),
    deviceId: app.getState().settings.deviceId,
    memberId: app.getState().sharing.get(household.id)?.uid,
  });
}

/**
 * The one way into a household, for this phone's changes and received ones.
 * They and `alongside` are stored in one transaction.
 */
export function saveChanges(
  app: AppStore,
  before: Household,
  changes: readonly Change[],
  alongside: StorageEntries = {},
): Promise<void> {
  const after = applyChanges(before, changes);
  // Queued first, so that whatever a listener writes comes after it.
  const saved = app.writes.save({
    ...changedEntries(before, after, changes),
    ...alongside,
  });
  const {households} = app.getState();
  if (households.get(after.id) !== after) {
    app.setState({households: new Map(households).set(after.id, after)});
  }
  return saved;
}

export function requireHousehold(
  app: AppStore,
  householdId: string,
): Household {
  const household = app.getState().households.get(householdId);
  if (!household) {
    throw new RuleError('This home is no longer on this phone.');
  }
  return household;
}
