import {
  useAskToDelete,
  type DeleteQuestion,
} from '../../components/useAskToDelete';
import {useApp} from '../../context/AppContext';
import {detailsOf} from '../../domain/household';
import type {AppState} from '../../store/appStore';
import {checkNotMadeOwner} from '../../store/sharingActions';
import {isOwner} from '../../store/sharingSelectors';
import type {Household} from '../../types/household';

type AskToDeleteHomes = (
  households: Household[],
  question: DeleteQuestion,
  remove: () => unknown,
) => Promise<void>;

/** Adds to the question what it means for the people who share these homes. */
export function useAskToDeleteHomes(): AskToDeleteHomes {
  const app = useApp();
  const askToDelete = useAskToDelete();

  return (households, question, remove) => {
    const whenAsked = app.getState();
    const warnings = sharingWarnings(whenAsked, households);
    const message = [question.message, ...warnings].join('\n\n');
    return askToDelete({...question, message}, () => {
      households.forEach(({id}) => checkNotMadeOwner(app, id, whenAsked));
      return remove();
    });
  };
}

function sharingWarnings(state: AppState, households: Household[]): string[] {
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
