import {useState, type ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Scanner} from '../../components/scanner/Scanner';
import {useRefusal} from '../../components/useRefusal';
import {checkInvite} from '../../store/sharingActions';
import {PasteInviteForm} from './PasteInviteForm';

type Props = {onInvite(invite: string): void};

/** Takes a whole invite from the camera or from pasted text. */
export function InviteReader({onInvite}: Props): ReactNode {
  const {refusal, attempt} = useRefusal();
  const [isPasting, setIsPasting] = useState(false);

  function takeScanned(text: string): Promise<boolean> {
    return attempt(() => {
      checkInvite(text);
      onInvite(text);
    });
  }

  if (isPasting) {
    return (
      <>
        <PasteInviteForm autoFocus onInvite={onInvite} />
        <Button
          title="Scan instead"
          variant="secondary"
          icon="qrcode-scan"
          onPress={() => setIsPasting(false)}
        />
      </>
    );
  }
  return (
    <Scanner
      looksFor="qr"
      hint="Hold the invite’s code inside the frame."
      onCode={takeScanned}
      fallback={<PasteInviteForm onInvite={onInvite} />}>
      {!!refusal && (
        <Banner tone="out" icon="qrcode-remove" message={refusal} />
      )}
      <Button
        title="Paste an invite"
        variant="secondary"
        icon="content-paste"
        onPress={() => setIsPasting(true)}
      />
      <AppText color="secondaryText" align="center">
        No invite yet? The owner makes one in Settings, under Household.
      </AppText>
    </Scanner>
  );
}
