import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Row} from '../../../components/Row';
import {sizes, type ColorName} from '../../../context/theme';

type Props = {
  title: string;
  detail: string;
  detailColor?: ColorName;
  price?: string;
};

export function CardHeading({
  title,
  detail,
  detailColor = 'secondaryText',
  price,
}: Props): ReactNode {
  return (
    <Row style={styles.heading}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color={detailColor}>{detail}</AppText>
      </View>
      {!!price && <AppText variant="title">{price}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'flex-start', padding: sizes.padding, rowGap: 0},
  titles: {flexGrow: 1, flexBasis: '65%'},
});
