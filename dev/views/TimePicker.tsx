import type { ReactElement } from 'react';
import { MINUTE_MS } from '../../src/constants/time';
import type { TimePickerProps } from '../../src/services/NativeViews';
import { formatMinuteOfDay } from '../../src/utils/formatTime';

export function TimePicker({ accessibilityLabel, minuteOfDay, onChange }: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      className="time-picker"
      aria-label={accessibilityLabel}
      defaultValue={formatMinuteOfDay(minuteOfDay, true)}
      onChange={({ target }) => target.value && onChange(target.valueAsNumber / MINUTE_MS)}
    />
  );
}
