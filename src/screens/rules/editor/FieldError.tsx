import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { COLORS } from '../../../constants/theme';

interface FieldErrorProps {
  message?: string | false;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  return message ? (
    <AppText variant="caption" role="alert" color={COLORS.errorText}>
      {message}
    </AppText>
  ) : null;
}
