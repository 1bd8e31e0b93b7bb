import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { UsageChartProps } from '../../src/services/NativeViews';

export function UsageChart({ style }: UsageChartProps): ReactElement {
  return <View style={style} />;
}
