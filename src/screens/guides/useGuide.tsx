import Check from 'lucide-react-native/icons/check';
import { Chip } from '../../components/Chip';
import type { GuideStepsProps } from '../../components/guides/GuideSteps';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useServices } from '../../hooks/useServices';
import { guideMarked, type GuideName } from '../../store/preferences/slice';

/** The header with the guide's Done mark, and the last step's button that sets it. */
export function useGuide(guideName: GuideName, title: string): Omit<GuideStepsProps, 'steps'> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();
  const isDone = useAppSelector(state => state.preferences.isGuideDone[guideName]);

  const doneMark = (
    <Chip
      label="Done"
      accessibilityLabel="Guide done"
      role="checkbox"
      icon={isLargeText ? undefined : Check}
      isSelected={isDone}
      onPress={() => dispatch(guideMarked({ guideName, isDone: !isDone }))}
    />
  );

  return {
    header: <ScreenHeader title={title} action={doneMark} />,
    finishLabel: 'Done',
    onFinish() {
      dispatch(guideMarked({ guideName, isDone: true }));
      haptics.playSuccess();
      navigation.goBack();
    },
  };
}
