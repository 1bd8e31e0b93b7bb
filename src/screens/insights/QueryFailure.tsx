import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';

interface QueryFailureProps {
  /** What could not be read, such as "Your calendar". */
  subject: string;
  onRetry(): void;
}

export function QueryFailure({ subject, onRetry }: QueryFailureProps): ReactElement {
  return (
    <Notice
      tone="warning"
      icon={CircleAlert}
      message={`${subject} couldn’t be loaded.`}
      link={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
