import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SliderCard } from '../../components/SliderCard';
import { TextField } from '../../components/TextField';
import { FOCUS_LABEL_MAX_LENGTH, FOCUS_MINUTES } from '../../constants/protection';
import { SPACING } from '../../constants/theme';
import { focusSchema } from '../../domain/focus/focusSchema';
import { getFieldErrors } from '../../domain/validation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useClockSelector } from '../../hooks/useClockSelector';
import { startFocus } from '../../store/focus/commands';
import { selectDefaultFocusMinutes, selectFocusMode } from '../../store/focus/selectors';
import { formatMinutes } from '../../utils/formatTime';
import { FocusBlockingSummary } from './FocusBlockingSummary';

const PRESET_MINUTES = [15, 25, 45, 60];

export function FocusSetup(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const mode = useClockSelector(selectFocusMode);
  const [minutes, setMinutes] = useState(useAppSelector(selectDefaultFocusMinutes));
  const [isAskingForApps, setIsAskingForApps] = useState(false);

  const form = useFormik({
    initialValues: { label: '' },
    validate: ({ label }) => getFieldErrors(focusSchema, { label, minutes }),
    onSubmit() {
      Keyboard.dismiss();
      return mode === 'needsApps' ? setIsAskingForApps(true) : handleStart();
    },
  });

  function handleStart(): void {
    dispatch(startFocus({ minutes, label: form.values.label }));
  }

  return (
    <Screen
      header={<ScreenHeader title="Focus" dismissKind="collapse" />}
      footer={<Button label="Start Focus" onPress={form.submitForm} />}
    >
      <Section title="How long">
        <SliderCard
          label="Length"
          unit="min"
          value={minutes}
          step={5}
          {...FOCUS_MINUTES}
          onChange={setMinutes}
        />
        <View style={styles.presets}>
          {PRESET_MINUTES.map(preset => (
            <Chip
              key={preset}
              label={formatMinutes(preset)}
              role="radio"
              isSelected={preset === minutes}
              onPress={() => setMinutes(preset)}
            />
          ))}
        </View>
      </Section>
      <TextField
        label="What’s it for?"
        placeholder="Optional"
        value={form.values.label}
        error={form.errors.label}
        characterLimit={FOCUS_LABEL_MAX_LENGTH}
        returnKeyType="done"
        onChangeText={form.handleChange('label')}
      />
      <FocusBlockingSummary />
      <ActionSheet
        isOpen={isAskingForApps}
        title="Block apps while you focus?"
        message="Choose them once, for every session."
        actions={[
          { label: 'Choose apps', variant: 'primary', onPress: () => navigation.navigate('FocusSettings') },
          { label: 'Just the timer', onPress: handleStart },
        ]}
        onClose={() => setIsAskingForApps(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.gapSmall },
});
