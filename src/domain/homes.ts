import type {Household, Table} from '../types/household';
import {LIMITS} from '../types/limits';
import {comparableName} from '../utils/words';
import {detailsOf} from './household';
import type {Outlook} from './outlook';
import type {StockState} from './rooms';
import {RuleError} from './ruleError';

/** The state of a home's worst room. */
export function homeStateOf({rooms}: Outlook): StockState {
  const states = rooms.map(room => room.state);
  if (states.includes('out')) {
    return 'out';
  }
  return states.includes('low') ? 'low' : 'ok';
}

export function checkHomeNameIsFree(
  households: Table<Household>,
  name: string,
  renamed?: Household,
): void {
  const keepsItsName = renamed !== undefined && hasName(renamed, name);
  if (!keepsItsName && isTaken(households, name)) {
    throw new RuleError(`You already have a home called “${name}”.`, 'name');
  }
}

/** "Cabin", or "Cabin 2" if the phone has a Cabin already. */
export function freeHomeName(
  households: Table<Household>,
  name: string,
): string {
  let candidate = name;
  for (let number = 2; isTaken(households, candidate); number++) {
    const suffix = ` ${number}`;
    const stem = [...name].slice(0, LIMITS.nameLength - suffix.length);
    candidate = stem.join('').trimEnd() + suffix;
  }
  return candidate;
}

function isTaken(households: Table<Household>, name: string): boolean {
  return [...households.values()].some(household => hasName(household, name));
}

function hasName(household: Household, name: string): boolean {
  return comparableName(detailsOf(household).name) === comparableName(name);
}
