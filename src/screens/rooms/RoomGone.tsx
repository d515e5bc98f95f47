import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {Page} from '../../components/Page';

export function RoomGone(): ReactNode {
  const navigation = useNavigation();
  return (
    <Page>
      <EmptyState
        icon="door-open"
        title="This room is no longer here"
        hint="Someone may have deleted it on another phone."
        action={{
          title: 'Back to Home',
          onPress: () =>
            navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Home'})),
        }}
      />
    </Page>
  );
}
