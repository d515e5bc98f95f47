import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {sizes} from '../../context/theme';
import {useColors} from '../../context/ThemeContext';

const LARGEST_SIDE = 300;

type Props = {invite: string};

export function InviteCode({invite}: Props): ReactNode {
  const colors = useColors();
  const {width} = useWindowDimensions();
  const side = Math.min(LARGEST_SIDE, width * 0.8);
  return (
    <View accessible role="img" aria-label="Invite QR code" style={styles.code}>
      <QRCode
        value={invite}
        size={side}
        // Scanners need a blank margin of four of the code's squares.
        quietZone={side / 10}
        color={colors.qrInk}
        backgroundColor={colors.qrPaper}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  code: {alignSelf: 'center', overflow: 'hidden', borderRadius: sizes.radius},
});
