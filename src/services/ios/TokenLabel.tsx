import { requireNativeView } from 'expo';
import type { TokenLabelProps } from '../NativeViews';

export const TokenLabel = requireNativeView<TokenLabelProps>('QuietlineTokenLabel');
