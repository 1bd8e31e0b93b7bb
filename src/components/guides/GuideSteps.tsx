import { useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { COLORS, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useFontScale';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { Screen } from '../Screen';

export interface GuideStep {
  title: string;
  text: string;
  /** A `PhoneDrawing`. */
  picture?: ReactElement;
  /** Controls shown under the text. */
  controls?: ReactNode;
}

export interface GuideStepsProps {
  header: ReactNode;
  steps: GuideStep[];
  finishLabel: string;
  onFinish(): void;
  onBackFromFirstStep?(): void;
}

/** A complete screen that shows one illustrated step at a time. */
export function GuideSteps({
  header,
  steps,
  finishLabel,
  onFinish,
  onBackFromFirstStep,
}: GuideStepsProps): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  const pictureHeight = useSafeAreaFrame().height * (useIsLargeText() ? 0.3 : 0.45);
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;

  // VoiceOver's focus stays on the pressed button, so it would not read the new step.
  const showStep = (index: number) => {
    setStepIndex(index);
    AccessibilityInfo.announceForAccessibility(`${steps[index]?.title}. ${steps[index]?.text}`);
  };
  const handleBack = stepIndex > 0 ? () => showStep(stepIndex - 1) : onBackFromFirstStep;

  return (
    <Screen
      header={header}
      footer={
        <ButtonRow>
          {handleBack && (
            <Button label={stepIndex > 0 ? 'Previous' : 'Back'} variant="neutral" onPress={handleBack} />
          )}
          <Button
            label={isLastStep ? finishLabel : 'Next'}
            onPress={isLastStep ? onFinish : () => showStep(stepIndex + 1)}
          />
        </ButtonRow>
      }
    >
      {step?.picture && (
        <Card aria-hidden style={[styles.picture, { height: pictureHeight }]}>
          {step.picture}
        </Card>
      )}
      <View style={styles.texts}>
        <AppText variant="overline" color={COLORS.accentText}>
          Step {stepIndex + 1} of {steps.length}
        </AppText>
        <AppText variant="sheetTitle" role="heading">
          {step?.title}
        </AppText>
        <AppText>{step?.text}</AppText>
      </View>
      {step?.controls}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { padding: 0, overflow: 'hidden' },
  texts: { gap: SPACING.gapSmall },
});
