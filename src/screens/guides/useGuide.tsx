import { StyleSheet } from 'react-native';
import { CheckMark } from '../../components/CheckMark';
import type { GuideStepsProps } from '../../components/guides/GuideSteps';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Touchable } from '../../components/Touchable';
import { SIZES } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { guideMarked, type GuideName } from '../../store/preferences/slice';

/** The header with the guide's Done mark, and the last step's button that sets it. */
export function useGuide(guideName: GuideName, title: string): Omit<GuideStepsProps, 'steps'> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const isDone = useAppSelector(state => state.preferences.isGuideDone[guideName]);

  const doneMark = (
    <Touchable
      label="Guide done"
      role="checkbox"
      aria-checked={isDone}
      style={styles.doneMark}
      onPress={() => dispatch(guideMarked({ guideName, isDone: !isDone }))}
    >
      <CheckMark isChecked={isDone} />
    </Touchable>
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

const styles = StyleSheet.create({
  doneMark: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
