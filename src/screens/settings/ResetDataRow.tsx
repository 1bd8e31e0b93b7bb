import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { ListRow } from '../../components/ListRow';
import { COLORS } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectUnsentFeedback } from '../../store/feedback/selectors';
import { requestDataReset } from '../../store/reset/requestDataReset';
import { describeReset } from './describeReset';

export function ResetDataRow(): ReactElement {
  const dispatch = useAppDispatch();
  const message = useAppSelector(state => describeReset(selectUnsentFeedback(state)));
  const [isConfirming, setIsConfirming] = useState(false);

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
      <ActionSheet
        isOpen={isConfirming}
        title="Reset all data?"
        message={message}
        actions={[
          { label: 'Erase everything', variant: 'destructive', onPress: () => dispatch(requestDataReset()) },
        ]}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
