import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {PillButton} from '../../../components/PillButton';
import {Row} from '../../../components/Row';
import {useAction} from '../../../context/AppContext';
import type {Basket} from '../../../domain/basket';
import {activeHousehold} from '../../../store/selectors';
import {listAsText} from './listText';

type Props = {toBuy: Basket[]};

export function ListTools({toBuy}: Props): ReactNode {
  const navigation = useNavigation();
  const run = useAction();

  function share(): void {
    run(app => {
      const text = listAsText(activeHousehold(app.getState()), toBuy);
      return app.services.shareSheet.shareText(text);
    });
  }

  return (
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
      {toBuy.length > 0 && (
        <IconButton
          icon="share-variant-outline"
          label="Share list"
          onPress={share}
          style={styles.share}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  share: {marginStart: 'auto'},
});
