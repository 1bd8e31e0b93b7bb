import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { hasReadableContrast } from '../../../domain/launcher/colors';
import type { Palette } from '../../../types/launcher';

interface ContrastWarningProps {
  palette: Palette;
}

export function ContrastWarning({ palette }: ContrastWarningProps): ReactElement | null {
  return hasReadableContrast(palette) ? null : (
    <Notice tone="warning" icon={TriangleAlert} message="These colours are hard to read together." />
  );
}
