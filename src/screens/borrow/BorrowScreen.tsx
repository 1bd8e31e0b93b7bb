import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useClockSelector } from '../../hooks/useClockSelector';
import { selectBorrowAvailability } from '../../store/borrow/selectors';
import { BorrowForm } from './BorrowForm';
import { BorrowRefusalView } from './BorrowRefusalView';
import { RunningGrant } from './RunningGrant';

export function BorrowScreen({ navigation }: ScreenProps<'Borrow'>): ReactElement {
  const availability = useClockSelector(selectBorrowAvailability);
  const header = (
    <ScreenHeader
      title="Borrow"
      action={<TextButton label="Settings" onPress={() => navigation.navigate('BorrowSettings')} />}
    />
  );

  switch (availability.status) {
    case 'available':
      return (
        <BorrowForm
          header={header}
          remainingCount={availability.remainingCount}
          canPickAnotherApp={availability.canPickAnotherApp}
        />
      );
    case 'grantActive':
      return <RunningGrant header={header} grant={availability.grant} />;
    default:
      return <BorrowRefusalView header={header} refusal={availability} />;
  }
}
