import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { WidgetPreview } from '../../components/launcher/WidgetPreview';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { PRESETS, WIDGET_DIMENSIONS, type PresetName } from '../../constants/launcher';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { setUpLauncher } from '../../store/launcher/designCommands';
import { onboardingProgressed } from '../../store/preferences/slice';
import { OnboardingHeader } from './OnboardingHeader';

const PRESET_NAMES = Object.keys(PRESETS) as PresetName[];
const COLUMN_COUNT = 3;
const RING = { width: 2, gap: 3 };
/** The title, two rows of presets and the bars, so that they fit without scrolling on most phones. */
const HEIGHT_OUTSIDE_PREVIEW = 616;
const MIN_PREVIEW_HEIGHT = 150;

export function PresetStep(): ReactElement {
  const dispatch = useAppDispatch();
  const { entryDrafts, presetName } = useAppSelector(state => state.preferences.onboarding);
  const [isSaving, setIsSaving] = useState(false);
  const frame = useSafeAreaFrame();
  const previewScale =
    Math.max(MIN_PREVIEW_HEIGHT, frame.height - HEIGHT_OUTSIDE_PREVIEW) / WIDGET_DIMENSIONS.large.height;
  const tileWidth = Math.floor(
    (frame.width - 2 * SPACING.gutter - (COLUMN_COUNT - 1) * SPACING.gap) / COLUMN_COUNT,
  );
  const tileScale = (tileWidth - 2 * (RING.width + RING.gap)) / WIDGET_DIMENSIONS.small.width;
  const ringRadius = RADII.widget * tileScale + RING.gap + RING.width;
  const entries = entryDrafts.map(({ label }, index) => ({ id: String(index), label }));

  // The launcher is stored before the guide, so that a widget added during the guide already shows it.
  const handleContinue = async () => {
    setIsSaving(true);
    const result = await dispatch(setUpLauncher(entryDrafts, PRESETS[presetName]));
    setIsSaving(false);
    if (result.status === 'done') {
      dispatch(onboardingProgressed({ step: 'guide' }));
    }
  };

  return (
    <Screen
      header={<OnboardingHeader stepNumber={2} />}
      footer={
        <ButtonRow>
          <Button
            label="Back"
            variant="neutral"
            onPress={() => dispatch(onboardingProgressed({ step: 'apps' }))}
          />
          <Button label="Continue" isBusy={isSaving} onPress={handleContinue} />
        </ButtonRow>
      }
    >
      <PageTitle title="Choose a look" subtitle="Fonts and colours are yours to change later." />
      <View style={styles.preview}>
        <WidgetPreview design={PRESETS[presetName]} entries={entries} size="large" scale={previewScale} />
      </View>
      <View role="radiogroup" aria-label="Look" style={styles.grid}>
        {PRESET_NAMES.map(name => (
          <Touchable
            key={name}
            label={name}
            role="radio"
            aria-checked={name === presetName}
            style={[styles.tile, { width: tileWidth }]}
            onPress={() => dispatch(onboardingProgressed({ presetName: name }))}
          >
            <View
              style={[styles.ring, { borderRadius: ringRadius }, name === presetName && styles.selectedRing]}
            >
              <WidgetPreview design={PRESETS[name]} entries={entries} size="small" scale={tileScale} />
            </View>
            <AppText
              variant="label"
              maxScale={1.5}
              align="center"
              color={name === presetName ? COLORS.accentText : COLORS.textMuted}
            >
              {name}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap, rowGap: SPACING.gapLarge },
  tile: { gap: 2 },
  ring: {
    padding: RING.gap,
    borderWidth: RING.width,
    borderColor: COLORS.transparent,
  },
  selectedRing: { borderColor: COLORS.accentText },
});
