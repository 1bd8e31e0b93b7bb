import type { ReactElement } from 'react';
import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: string;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

export function ToggleRow({ isOn, disabled, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      control={<Toggle label={rowProps.title} isOn={isOn} disabled={disabled} onChange={onChange} />}
    />
  );
}
