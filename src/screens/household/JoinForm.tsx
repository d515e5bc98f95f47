import {
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {SubmitButton} from '../../components/form/SubmitButton';
import {showToast} from '../../components/toast';
import {useRefusal} from '../../components/useRefusal';
import {useApp} from '../../context/AppContext';
import {joinHousehold} from '../../store/sharingActions';
import {DisplayNameForm} from './DisplayNameForm';

type Props = {
  invite: string;
  initialName?: string;
  onNameTried(displayName: string): void;
  onChangeInvite(): void;
};

export function JoinForm({
  invite,
  initialName,
  onNameTried,
  onChangeInvite,
}: Props): ReactNode {
  const app = useApp();
  const navigation = useNavigation();
  const {refusal, attempt} = useRefusal();
  const [step, setStep] = useState<'asking' | 'joining' | 'joined'>('asking');

  // It ends by switching homes, which must not happen under another screen.
  usePreventRemove(step === 'joining', () => showToast('Still joining…'));
  useEffect(() => {
    if (step === 'joined') {
      navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Home'}));
    }
  }, [navigation, step]);

  async function join(displayName: string): Promise<boolean> {
    onNameTried(displayName);
    setStep('joining');
    const isIn = await attempt(() => joinHousehold(app, invite, displayName));
    setStep(isIn ? 'joined' : 'asking');
    return isIn;
  }

  return (
    <>
      {refusal ? (
        <Banner tone="out" icon="alert-circle-outline" message={refusal} />
      ) : (
        <Banner
          tone="ok"
          icon="check-circle-outline"
          message="Got the invite. Now tell the others who you are."
        />
      )}
      <DisplayNameForm initialName={initialName} onSubmit={join}>
        <SubmitButton title="Join" />
      </DisplayNameForm>
      {!!refusal && (
        <Button
          title="Use another invite"
          variant="secondary"
          onPress={onChangeInvite}
        />
      )}
    </>
  );
}
