import {detailsOf} from '../../domain/household';
import type {AppState} from '../../store/appStore';
import {isOwner} from '../../store/sharingSelectors';
import type {Household} from '../../types/household';

/** What deleting these homes means for the people who share them. */
export function sharingWarnings(
  state: AppState,
  households: Household[],
): string[] {
  return households.flatMap(household => {
    const sharing = state.sharing.get(household.id);
    const {name} = detailsOf(household);
    if (sharing && isOwner(sharing)) {
      return `You own “${name}”, so this stops sharing it for everyone.`;
    }
    return sharing?.phase === 'member'
      ? `You will leave “${name}”. Its other members keep it.`
      : [];
  });
}
