import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '../../../components/Badge';
import {PillButton} from '../../../components/PillButton';
import {Row} from '../../../components/Row';
import {useAction, useAppState} from '../../../context/AppContext';
import {sizes} from '../../../context/theme';
import type {ListItem} from '../../../domain/listItems';
import {claimItem} from '../../../store/listActions';
import {activeSharing} from '../../../store/sharingSelectors';
import {claimText} from './listText';

type Props = {item: ListItem};

/** In a shared household, says who is buying an item so that two people don't. */
export function ItemClaim({item}: Props): ReactNode {
  const run = useAction();
  const claim = useAppState(state => claimText(activeSharing(state), item));
  const me = useAppState(state => {
    const sharing = activeSharing(state);
    return sharing?.phase === 'member' ? sharing.uid : undefined;
  });
  if (!me) {
    return null;
  }
  const isMine = item.claimedBy === me;
  return (
    <Row style={styles.claim}>
      {!!claim && (
        <Badge
          icon="cart-outline"
          tone="info"
          text={isMine ? 'You’re buying this' : claim}
        />
      )}
      {isMine && (
        <PillButton
          title="Never mind"
          label={`Never mind: ${item.title}`}
          onPress={() => run(app => claimItem(app, item, undefined))}
        />
      )}
      {!claim && (
        <PillButton
          icon="hand-back-right-outline"
          title="I'm buying this"
          label={`I'm buying this: ${item.title}`}
          onPress={() => run(app => claimItem(app, item, me))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  claim: {marginStart: sizes.control, marginBottom: sizes.gap},
});
