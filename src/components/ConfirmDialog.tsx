import {Dialog, makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {sizes} from '../context/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Row} from './Row';

export type Question = {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  isDestructive?: boolean;
};

export const DISCARD_EDITS: Question = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmTitle: 'Discard',
  cancelTitle: 'Keep editing',
  isDestructive: true,
};

type Props = Question & {onAnswer(isConfirmed: boolean): void};

export function ConfirmDialog({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive,
  onAnswer,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Dialog
      isVisible
      statusBarTranslucent
      navigationBarTranslucent
      onBackdropPress={() => onAnswer(false)}
      pressableProps={{accessible: false}}
      backdropStyle={styles.backdrop}
      overlayStyle={styles.dialog}>
      <ScrollView
        onAccessibilityEscape={() => onAnswer(false)}
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText>{message}</AppText>
        <Row style={styles.buttons}>
          <Button
            title={cancelTitle}
            variant="secondary"
            onPress={() => onAnswer(false)}
            style={styles.button}
          />
          <Button
            title={confirmTitle}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onAnswer(true)}
            style={styles.button}
          />
        </Row>
      </ScrollView>
    </Dialog>
  );
}

const useStyles = makeStyles(({colors}) => ({
  backdrop: {backgroundColor: colors.scrim},
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '80%',
    padding: 0,
    borderRadius: sizes.radius,
    backgroundColor: colors.card,
  },
  scroller: {flexGrow: 0},
  content: {gap: sizes.gap, padding: 20},
  buttons: {marginTop: sizes.gap},
  button: {flexGrow: 1, maxWidth: '100%'},
}));
