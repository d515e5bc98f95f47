import type {ReactNode} from 'react';
import {Group} from '../../components/Group';
import {ListRow} from '../../components/ListRow';
import {Page} from '../../components/Page';
import type {TabProps} from '../../navigation/types';
import {AppearanceGroup} from './AppearanceGroup';
import {DataGroup} from './DataGroup';
import {DeleteAllRow} from './DeleteAllRow';
import {HouseholdGroup} from './HouseholdGroup';
import {RemindersGroup} from './RemindersGroup';

export function SettingsScreen({navigation}: TabProps<'Settings'>): ReactNode {
  return (
    <Page>
      <HouseholdGroup />
      <RemindersGroup />
      <AppearanceGroup />
      <DataGroup />
      <Group title="App">
        <ListRow
          icon="information-outline"
          title="About Spareroll"
          subtitle="Version and privacy"
          onPress={() => navigation.navigate('About')}
        />
        <DeleteAllRow />
      </Group>
    </Page>
  );
}
