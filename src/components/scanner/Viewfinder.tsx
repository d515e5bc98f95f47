import {useIsFocused} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {useServices} from '../../context/AppContext';
import {sizes} from '../../context/theme';
import type {CodeScannerProps} from '../../types/services';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';

export type ViewfinderProps = Pick<CodeScannerProps, 'looksFor' | 'onError'> & {
  hint: string;
  /** Gets one code. Give `false` to turn it down and look for another. */
  onCode(text: string): unknown;
};

export function Viewfinder({
  looksFor,
  hint,
  onCode,
  onError,
}: ViewfinderProps): ReactNode {
  const {camera, haptics} = useServices();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [hasTorch, setHasTorch] = useState(false);
  const [torchOn, setTorchOn] = useState(false);
  const latest = useRef({text: '', isTaken: false});

  useEffect(() => {
    camera.hasTorch().then(setHasTorch, () => setHasTorch(false));
  }, [camera]);

  async function takeOnce(text: string): Promise<void> {
    if (!latest.current.isTaken && latest.current.text !== text) {
      latest.current = {text, isTaken: true};
      haptics.lightTap();
      latest.current.isTaken = (await onCode(text)) !== false;
    }
  }

  return (
    <View style={styles.picture}>
      <camera.CodeScanner
        looksFor={looksFor}
        isActive={isFocused}
        torchOn={torchOn}
        onCode={takeOnce}
        onError={onError}
      />
      <View style={styles.aim}>
        <View
          style={[
            styles.frame,
            looksFor === 'qr' ? styles.square : styles.wide,
          ]}
        />
      </View>
      <View style={styles.bar}>
        <AppText color="onToast" style={styles.hint}>
          {hint}
        </AppText>
        {hasTorch && (
          <IconButton
            icon={torchOn ? 'flashlight-off' : 'flashlight'}
            label={torchOn ? 'Turn torch off' : 'Turn torch on'}
            color="onToast"
            onPress={() => setTorchOn(!torchOn)}
            style={[styles.torch, torchOn && styles.lit]}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  picture: {
    overflow: 'hidden',
    borderRadius: sizes.radius,
    backgroundColor: colors.toast,
  },
  aim: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  frame: {
    borderWidth: 3,
    borderRadius: sizes.padding,
    borderColor: colors.onToast,
  },
  square: {width: '70%', height: '70%'},
  wide: {width: '80%', height: '45%'},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.gap,
    paddingVertical: sizes.gap,
    paddingHorizontal: sizes.padding,
    backgroundColor: colors.scrim,
  },
  hint: {flex: 1},
  torch: {borderRadius: sizes.touchTarget / 2},
  lit: {backgroundColor: colors.primary},
}));
