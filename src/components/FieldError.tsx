import type { ReactElement } from 'react';
import { COLORS } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

interface FieldErrorProps {
  message: string | false | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <AppText variant="caption" role="alert" color={COLORS.errorText}>
      {message}
    </AppText>
  ) : null;
}
