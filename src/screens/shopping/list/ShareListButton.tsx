import type {ReactNode} from 'react';
import {PillButton} from '../../../components/PillButton';
import {useAction} from '../../../context/AppContext';
import type {Basket} from '../../../domain/basket';
import {activeHousehold} from '../../../store/selectors';
import {listAsText} from './listText';

type Props = {baskets: Basket[]};

export function ShareListButton({baskets}: Props): ReactNode {
  const run = useAction();

  function share(): void {
    run(app => {
      const text = listAsText(activeHousehold(app.getState()), baskets);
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
