import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAUNCH_DELAY_SECONDS } from '../constants/pause';
import { SPACING } from '../constants/theme';
import { ToggleRow } from './ToggleRow';
import { ValueSlider } from './ValueSlider';

const INITIAL_DELAY_SECONDS = 10;

interface LaunchDelayRowProps {
  /** 0 is no pause. */
  delaySeconds: number;
  /** Called when the toggle changes or a drag ends. */
  onChange(delaySeconds: number): void;
}

/** The "Pause before opening" setting, as a row of a `ListCard`. */
export function LaunchDelayRow({ delaySeconds, onChange }: LaunchDelayRowProps): ReactElement {
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);
  const shownSeconds = draggedSeconds ?? delaySeconds;
  const isOn = delaySeconds > 0;

  const handleChangeEnd = (seconds: number) => {
    setDraggedSeconds(null);
    onChange(seconds);
  };

  return (
    <View>
      <ToggleRow
        title="Pause before opening"
        subtitle={isOn ? `${shownSeconds} seconds to change your mind` : 'A moment to change your mind'}
        isOn={isOn}
        onChange={turnsOn => onChange(turnsOn ? INITIAL_DELAY_SECONDS : 0)}
      />
      {isOn && (
        <View style={styles.slider}>
          <ValueSlider
            label="Pause length"
            unit="seconds"
            value={shownSeconds}
            {...LAUNCH_DELAY_SECONDS}
            onChange={setDraggedSeconds}
            onChangeEnd={handleChangeEnd}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { marginTop: -SPACING.gap, paddingBottom: SPACING.gapSmall },
});
