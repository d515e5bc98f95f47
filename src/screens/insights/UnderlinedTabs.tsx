import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';

type Props<Tab> = {
  tabs: readonly Tab[];
  chosen: Tab;
  onChoose(tab: NoInfer<Tab>): void;
};

export function UnderlinedTabs<Tab extends string>({
  tabs,
  chosen,
  onChoose,
}: Props<Tab>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(tab => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === chosen}
          onPress={() => onChoose(tab)}
          style={[styles.tab, tab === chosen && styles.chosen]}>
          <AppText
            variant="heading"
            align="center"
            color={tab === chosen ? 'primaryText' : 'secondaryText'}>
            {tab}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: colors.card,
  },
  chosen: {borderColor: colors.primaryText},
}));
