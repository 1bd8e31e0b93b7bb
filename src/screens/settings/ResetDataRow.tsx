import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { COLORS } from '../../constants/theme';
import { useGuardedCommand } from '../../hooks/useGuardedCommand';
import { requestDataReset } from '../../store/reset/requestDataReset';
import { UnsentFeedbackNotice } from './UnsentFeedbackNotice';

export function ResetDataRow(): ReactElement {
  const dispatchGuarded = useGuardedCommand();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleClose = () => setIsConfirming(false);
  const handleConfirm = () => {
    handleClose();
    dispatchGuarded(requestDataReset());
  };

  return (
    <>
      <ListRow
        title="Reset all data"
        titleColor={COLORS.errorText}
        icon={Trash}
        iconColor={COLORS.errorText}
        accessory={null}
        onPress={() => setIsConfirming(true)}
      />
      <Sheet
        isOpen={isConfirming}
        title="Reset all data?"
        message="This erases your launcher, rules and history for good, ends all blocking, and signs you out of websites here. If you have the plan, it stays."
        onClose={handleClose}
      >
        <UnsentFeedbackNotice />
        <Button label="Erase everything" variant="destructive" onPress={handleConfirm} />
        <TextButton label="Cancel" color={COLORS.textMuted} onPress={handleClose} />
      </Sheet>
    </>
  );
}
