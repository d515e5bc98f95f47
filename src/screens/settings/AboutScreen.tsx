import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import appJson from '../../../app.json';
import {AppText} from '../../components/AppText';
import {Group} from '../../components/Group';
import {ListRow} from '../../components/ListRow';
import {Logo} from '../../components/Logo';
import {Page} from '../../components/Page';
import {sizes} from '../../context/theme';

export function AboutScreen(): ReactNode {
  return (
    <Page>
      <View style={styles.identity}>
        <Logo />
        <AppText role="heading" variant="figure" align="center">
          Spareroll
        </AppText>
        <AppText color="secondaryText">Version {appJson.version}</AppText>
      </View>
      <Group title="Privacy">
        <ListRow
          icon="cellphone-lock"
          title="Your data stays on this phone"
          subtitle="It leaves only when you share a home, export it or back it up."
        />
        <ListRow
          icon="eye-off-outline"
          title="No ads, no tracking"
          subtitle="There is nothing to sign up for, and no data is sold."
        />
        <ListRow
          icon="shield-lock-outline"
          title="Sharing is end-to-end encrypted"
          subtitle="Only your family’s phones hold the key. The server sees random ids and times, never names, counts or prices."
        />
        <ListRow
          icon="barcode-scan"
          title="The camera only reads codes"
          subtitle="No picture is kept, and no barcode is looked up online."
        />
      </Group>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: 6, paddingVertical: sizes.padding},
});
