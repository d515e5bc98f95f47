import {useState, type ReactNode} from 'react';
import {AddButton} from '../../components/AddButton';
import {EmptyState} from '../../components/EmptyState';
import {Page} from '../../components/Page';
import {PillButton} from '../../components/PillButton';
import {Row} from '../../components/Row';
import {Sheet} from '../../components/sheet/Sheet';
import {useToday} from '../../context/AppContext';
import {useHouseholdOnShow} from '../../context/useHouseholdOnShow';
import type {Basket} from '../../domain/basket';
import {shoppingListOf} from '../../domain/shoppingList';
import type {TabProps} from '../../navigation/types';
import {AddItemSheet} from './list/AddItemSheet';
import {BasketCard} from './list/BasketCard';
import {MovesCard} from './list/MovesCard';
import {ShareListButton} from './list/ShareListButton';
import {useItemActions} from './list/useItemActions';
import {NewPurchaseForm} from './purchases/NewPurchaseForm';

export function ListScreen({navigation, route}: TabProps<'List'>): ReactNode {
  const household = useHouseholdOnShow();
  const {toMove, toBuy} = shoppingListOf(household, useToday());
  const [isAdding, setIsAdding] = useState(false);
  // Kept as it was when tapped: if someone else checks it off meanwhile, both
  // packs were still bought.
  const [checkingOff, setCheckingOff] = useState<Basket>();
  const actions = useItemActions(basket => {
    navigation.setParams({scanned: undefined});
    setCheckingOff(basket);
  });

  const closeCheckOff = (): void => setCheckingOff(undefined);

  return (
    <>
      <Page hasAddButton>
        <Row>
          <PillButton
            icon="package-variant-closed"
            title="Products"
            onPress={() => navigation.navigate('Products')}
          />
          <PillButton
            icon="receipt-text-outline"
            title="Purchases"
            onPress={() => navigation.navigate('Purchases')}
          />
        </Row>
        {toMove.length > 0 && <MovesCard items={toMove} actions={actions} />}
        {toBuy.map(basket => (
          <BasketCard
            key={basket.product?.id ?? ''}
            basket={basket}
            actions={actions}
          />
        ))}
        {toBuy.length > 0 && <ShareListButton baskets={toBuy} />}
        {toMove.length + toBuy.length === 0 && (
          <EmptyState
            icon="cart-check"
            tone="ok"
            title="All stocked."
            hint="A room that runs low appears here by itself."
          />
        )}
      </Page>
      <AddButton label="Add item" onPress={() => setIsAdding(true)} />
      {isAdding && <AddItemSheet onClose={() => setIsAdding(false)} />}
      {checkingOff && (
        <Sheet title="What did you buy?" onClose={closeCheckOff}>
          <NewPurchaseForm
            basket={checkingOff}
            scanned={route.params?.scanned}
            onSaved={closeCheckOff}
          />
        </Sheet>
      )}
    </>
  );
}
