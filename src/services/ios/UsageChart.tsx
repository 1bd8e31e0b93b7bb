import { requireNativeView } from 'expo';
import type { UsageChartProps } from '../NativeViews';

export const UsageChart = requireNativeView<UsageChartProps>('QuietlineUsageChart');
