import {useState, type ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/sheet/Sheet';
import {showToast} from '../../components/toast';
import {useAction, useFormat} from '../../context/AppContext';
import {useConfirm} from '../../context/ConfirmContext';
import {dayAt} from '../../domain/days';
import type {AppStore} from '../../store/appStore';
import {handOver, removeMember} from '../../store/sharingActions';
import type {ListedMember} from '../../types/sharing';
import {handOverQuestion, memberName, removeQuestion} from './sharingText';

type Props = {householdId: string; member: ListedMember; onClose(): void};

/** What the owner can do to another member. */
export function MemberSheet({householdId, member, onClose}: Props): ReactNode {
  const run = useAction();
  const confirm = useConfirm();
  const format = useFormat();
  const [isHandingOver, setIsHandingOver] = useState(false);
  const name = memberName(member);

  async function askToHandOver(app: AppStore): Promise<void> {
    if (await confirm(handOverQuestion(name))) {
      setIsHandingOver(true);
      await handOver(app, householdId, member.uid).finally(() =>
        setIsHandingOver(false),
      );
      onClose();
      showToast(`${name} is now the owner.`);
    }
  }

  async function askToRemove(app: AppStore): Promise<void> {
    if (await confirm(removeQuestion(name))) {
      removeMember(app, householdId, member.uid);
      onClose();
    }
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <AppText color="secondaryText">
        Joined on {format.fullDay(dayAt(member.joinedAt))}
      </AppText>
      <Button
        title="Hand over"
        variant="secondary"
        icon="crown-outline"
        isBusy={isHandingOver}
        onPress={() => run(askToHandOver)}
      />
      <Button
        title="Remove"
        variant="destructive"
        icon="account-remove-outline"
        disabled={isHandingOver}
        onPress={() => run(askToRemove)}
      />
    </Sheet>
  );
}
