import type { ReactElement } from 'react';
import { COLORS } from '../constants/theme';
import { AppText } from './AppText';

interface FieldErrorProps {
  message: string | false | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  return message ? (
    <AppText variant="caption" role="alert" color={COLORS.errorText}>
      {message}
    </AppText>
  ) : null;
}
