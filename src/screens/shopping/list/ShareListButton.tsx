import type {ReactNode} from 'react';
import {PillButton} from '../../../components/PillButton';
import {useAction} from '../../../context/AppContext';
import type {Basket} from '../../../domain/basket';
import {activeHousehold} from '../../../store/selectors';
import {activeSharing} from '../../../store/sharingSelectors';
import {listAsText} from './listText';

type Props = {baskets: Basket[]};

export function ShareListButton({baskets}: Props): ReactNode {
  const run = useAction();

  function share(): void {
    run(app => {
      const state = app.getState();
      const text = listAsText(
        activeHousehold(state),
        baskets,
        activeSharing(state),
      );
      return app.services.shareSheet.shareText(text);
    });
  }

  return (
    <PillButton
      icon="share-variant-outline"
      title="Share list"
      onPress={share}
    />
  );
}
