import type { ReactElement } from 'react';
import { GuideSteps } from '../../components/guides/GuideSteps';
import { HOME_SCREEN_STEPS } from './homeScreenSteps';
import { useGuide } from './useGuide';

export function HomeScreenGuideScreen(): ReactElement {
  return <GuideSteps steps={HOME_SCREEN_STEPS} {...useGuide('homeScreen', 'Hide pages')} />;
}
