import { Text, View } from 'react-native';
import type { NativeViews } from '../../src/services/NativeViews';
import { FakeSiteView } from './FakeSiteView';
import { getTokenName } from './screenTime/fakeTokens';

export const fakeViews: NativeViews = {
  EdgeFade: ({ children }) => children,
  SiteView: FakeSiteView,
  // Tests set a time with fireEvent(screen.getByLabelText(label), 'change', minuteOfDay).
  TimePicker: props => <View {...props} />,
  TokenLabel: ({ token }) => <Text>{getTokenName(token)}</Text>,
  UsageChart: props => <View testID="usage-chart" {...props} />,
};
