import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {useAction} from '../../context/AppContext';
import {sizes} from '../../context/theme';
import type {AppStore} from '../../store/appStore';
import type {OnProgress} from '../../utils/slices';
import {useProgress} from './useProgress';

type Props = {
  icon: IconName;
  title: string;
  subtitle: string;
  action(app: AppStore, onProgress: OnProgress): Promise<void>;
};

export function ExportRow({icon, title, subtitle, action}: Props): ReactNode {
  const run = useAction();
  const {fraction, track} = useProgress();
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={fraction === undefined ? subtitle : 'Preparing…'}
        onPress={() => run(app => track(onProgress => action(app, onProgress)))}
      />
      {fraction !== undefined && (
        <View style={styles.progress}>
          <ProgressBar label={title} fraction={fraction} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {padding: sizes.padding, paddingTop: 0},
});
