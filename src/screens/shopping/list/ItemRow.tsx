import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Row';
import {STATE_LOOKS} from '../../../components/StateBadge';
import {Touchable} from '../../../components/Touchable';
import {fonts, sizes} from '../../../context/theme';
import type {ListItem} from '../../../domain/listItems';
import {rollsText} from '../../../utils/words';
import {leftText} from '../../rooms/stockText';
import {ItemClaim} from './ItemClaim';
import type {ItemActions} from './useItemActions';

type Props = {item: ListItem; rolls: number; actions: ItemActions};

export function ItemRow({item, rolls, actions}: Props): ReactNode {
  const {title, move, stock, source} = item;
  const reason = reasonText(item);
  return (
    <View style={styles.item}>
      <View style={styles.row}>
        <IconButton
          icon={
            move
              ? 'swap-horizontal-circle-outline'
              : 'checkbox-blank-circle-outline'
          }
          size={28}
          label={
            move
              ? `Move ${move.rolls} from ${move.fromRoomName} to ${title}`
              : `Check off ${title}`
          }
          onPress={() => (move ? actions.move(move) : actions.tick([item]))}
        />
        <Touchable
          aria-label={`${title}, ${rollsText(rolls)}, ${reason}`}
          accessibilityHint="Enter what you bought"
          onPress={() => actions.open([item])}
          style={styles.body}>
          <Row style={styles.texts}>
            <View style={styles.titles}>
              <AppText variant="heading" style={styles.title}>
                {title}
              </AppText>
              <AppText
                color={source === 'auto' ? stock?.state : 'secondaryText'}>
                {reason}
              </AppText>
            </View>
            <AppText variant="heading">{rollsText(rolls)}</AppText>
          </Row>
        </Touchable>
        <IconButton
          icon="close"
          size={20}
          color="secondaryText"
          label={`Remove ${title}`}
          onPress={() => actions.remove(item)}
        />
      </View>
      {!move && <ItemClaim item={item} />}
    </View>
  );
}

/** Why the item is on the list. */
function reasonText({source, stock}: ListItem): string {
  if (!stock) {
    return 'Added by hand';
  }
  return source === 'auto'
    ? `${STATE_LOOKS[stock.state].text} · ${leftText(stock)}`
    : `For ${stock.room.name}`;
}

const styles = StyleSheet.create({
  item: {paddingHorizontal: 5},
  row: {flexDirection: 'row', alignItems: 'center', gap: 4},
  body: {flex: 1, paddingVertical: sizes.gap},
  texts: {rowGap: 0},
  titles: {flexGrow: 1, flexBasis: '55%'},
  title: {fontFamily: fonts.regular},
});
