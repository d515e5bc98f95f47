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
    if (sharing?.phase !== 'member') {
      return [];
    }
    const unsent = sharing.waiting > 0 ? ', without your unsent changes' : '';
    return `You will leave “${name}”. Its other members keep it${unsent}.`;
  });
}
