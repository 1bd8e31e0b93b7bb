import type { ReactElement } from 'react';
import { WidgetGuideSteps } from '../../components/guides/WidgetGuideSteps';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { completeOnboarding } from '../../store/app/onboarding';
import { onboardingProgressed } from '../../store/preferences/slice';
import { AppsStep } from './AppsStep';
import { OnboardingHeader } from './OnboardingHeader';
import { PresetStep } from './PresetStep';

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const step = useAppSelector(state => state.preferences.onboarding.step);
  const handleFinish = () => dispatch(completeOnboarding());

  switch (step) {
    case 'apps':
      return <AppsStep />;
    case 'preset':
      return <PresetStep />;
    case 'guide':
      return (
        <WidgetGuideSteps
          header={<OnboardingHeader stepNumber={3} onSkip={handleFinish} />}
          finishLabel="Finish"
          onFinish={handleFinish}
          onBackFromFirstStep={() => dispatch(onboardingProgressed({ step: 'preset' }))}
        />
      );
  }
}
