import type { ReactElement } from 'react';
import { WidgetGuideSteps } from '../../components/guides/WidgetGuideSteps';
import { useGuide } from './useGuide';

export function WidgetGuideScreen(): ReactElement {
  return <WidgetGuideSteps {...useGuide('widget', 'Add the widget')} />;
}
