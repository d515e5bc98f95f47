import type {Household, Table} from '../types/household';
import {LIMITS} from '../types/limits';
import {comparableName} from '../utils/words';
import {detailsOf} from './household';
import {RuleError} from './ruleError';

export function checkHouseholdNameIsFree(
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
export function freeHouseholdName(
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
