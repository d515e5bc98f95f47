import {v4 as newId} from 'uuid';
import {tableNameOf} from '../domain/household';
import {checkPlan} from '../domain/plans';
import type {PlanFields} from '../domain/plans';
import {RuleError} from '../domain/ruleError';
import type {AppStore} from './appStore';
import {commit} from './commit';
import type {Undo} from './commit';
import {activeHousehold} from './selectors';

/** Puts a sale, a stock-up or days away on the calendar. */
export function addPlan(app: AppStore, plan: PlanFields): Undo {
  const household = activeHousehold(app.getState());
  checkPlan(plan);
  const id = newId();
  commit(app, household.id, {records: [{...plan, id}]});
  return () => commit(app, household.id, {deletions: [{id}]});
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
