import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectHomeDesign } from '../../store/launcher/selectors';
import { shareWallpaper } from '../../store/launcher/shareWallpaper';

export function WallpaperButton(): ReactElement {
  const dispatch = useAppDispatch();
  const { backgroundColor } = useAppSelector(selectHomeDesign);
  return (
    <Button
      label="Matching wallpaper"
      variant="neutral"
      icon={Share}
      onPress={() => dispatch(shareWallpaper(backgroundColor))}
    />
  );
}
