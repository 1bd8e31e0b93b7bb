import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MINUTE_MS } from '../../constants/time';
import type { TimePickerProps } from '../NativeViews';

// A fixed UTC day has no daylight-saving gap, so every minute can be chosen.
const REFERENCE_MIDNIGHT = Date.UTC(2001, 0, 1);

export function TimePicker({ accessibilityLabel, minuteOfDay, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={accessibilityLabel}
      mode="time"
      display="spinner"
      themeVariant="dark"
      timeZoneName="UTC"
      value={new Date(REFERENCE_MIDNIGHT + minuteOfDay * MINUTE_MS)}
      style={styles.picker}
      onValueChange={(_event, date) => onChange(date.getUTCHours() * 60 + date.getUTCMinutes())}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
