import {v4 as newId} from 'uuid';
import {tableNameOf} from '../domain/household';
import {checkPlan, type PlanFields} from '../domain/plans';
import {RuleError} from '../domain/ruleError';
import {suggestionFor} from '../domain/suggestion';
import type {AppStore} from './appStore';
import {commit, type Undo} from './commit';
import {activeHousehold} from './selectors';

/** Puts a sale, a stock-up or days away on the calendar. */
export function addPlan(app: AppStore, plan: PlanFields): Undo {
  const household = activeHousehold(app.getState());
  checkPlan(plan);
  const id = newId();
  commit(app, household.id, {records: [{...plan, id}]});
  return () => commit(app, household.id, {deletions: [{id}]});
}

/** Does nothing once the suggestion is planned, so a double tap plans it once. */
export function planSuggestedStockup(app: AppStore): Undo | undefined {
  const state = app.getState();
  const suggestion = suggestionFor(
    activeHousehold(state),
    state.today,
    state.settings.leadDays,
  );
  if (!suggestion || suggestion.planned || suggestion.amount.rolls === 0) {
    return undefined;
  }
  const {day, amount, sale} = suggestion;
  return addPlan(app, {
    type: 'stockup',
    date: day,
    rolls: amount.rolls,
    note: sale?.store,
  });
}

export function editPlan(app: AppStore, id: string, plan: PlanFields): void {
  const household = activeHousehold(app.getState());
  if (!household[tableNameOf(plan)].has(id)) {
    throw new RuleError('This has been deleted from the calendar.');
  }
  checkPlan(plan);
  commit(app, household.id, {records: [{...plan, id}]});
}

export function deletePlan(app: AppStore, id: string): void {
  commit(app, activeHousehold(app.getState()).id, {deletions: [{id}]});
}
