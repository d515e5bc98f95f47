import type {Basket} from '../../../domain/basket';
import {detailsOf} from '../../../domain/household';
import type {ListItem} from '../../../domain/listItems';
import {productTitle} from '../../../domain/products';
import type {Household} from '../../../types/household';
import type {Sharing} from '../../../types/sharing';
import {rollsText} from '../../../utils/words';
import {packsText} from '../purchases/purchaseText';

export function basketTitle({product}: Basket): string {
  return product ? productTitle(product) : 'Any brand';
}

/** "1 pack of 30 covers it" */
export function coverageText({
  product,
  packs,
  rollsNeeded,
  space,
}: Basket): string {
  if (!product) {
    return `${rollsText(rollsNeeded)} to buy`;
  }
  if (packs === 0) {
    return `A pack of ${product.rollsPerPack} doesn’t fit: there is space for ${rollsText(space)}`;
  }
  const amount = packsText(packs, product.rollsPerPack);
  if (packs * product.rollsPerPack < rollsNeeded) {
    return `There is space for ${amount}`;
  }
  return `${amount} ${packs === 1 ? 'covers' : 'cover'} it`;
}

/** A claim lapses once its maker is out, as nobody else can take it back. */
export function claimText(
  sharing: Sharing | undefined,
  {claimedBy}: ListItem,
): string | undefined {
  const member = sharing?.members.find(({uid}) => uid === claimedBy);
  return member && `${member.displayName ?? 'Someone'} is buying this`;
}

/** For someone who doesn't have the app. */
export function listAsText(
  household: Household,
  baskets: Basket[],
  sharing: Sharing | undefined,
): string {
  const paragraphs = baskets.map(basket =>
    [
      `${basketTitle(basket)}: ${amountText(basket)}`,
      ...basket.items.map(item => itemLine(sharing, item)),
    ].join('\n'),
  );
  const heading = `Toilet paper for ${detailsOf(household).name}`;
  return [heading, ...paragraphs].join('\n\n');
}

function amountText({product, packs, rollsNeeded}: Basket): string {
  return product && packs > 0
    ? packsText(packs, product.rollsPerPack)
    : rollsText(rollsNeeded);
}

function itemLine(sharing: Sharing | undefined, item: ListItem): string {
  const line = `- ${item.title}: ${rollsText(item.rollsNeeded)}`;
  const claim = claimText(sharing, item);
  return claim ? `${line} (${claim})` : line;
}
