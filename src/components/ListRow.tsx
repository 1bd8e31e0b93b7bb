import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../constants/theme';
import type { IconComponent } from '../types/icon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  titleColor?: string;
  subtitleColor?: string;
  icon?: IconComponent;
  iconColor?: string;
  /** Drawn inside the pressable area. A pressable row shows a chevron unless this or `control` is set. */
  accessory?: ReactNode;
  /** A second control beside the pressable area, such as a toggle, which VoiceOver reaches separately. */
  control?: ReactNode;
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  titleColor,
  subtitleColor,
  icon,
  iconColor,
  accessory,
  control,
  role,
  isChecked,
  disabled,
  onPress,
}: ListRowProps): ReactElement {
  const showsChevron = onPress && accessory === undefined && !control;
  const content = (
    <>
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View style={styles.texts}>
        <AppText variant="row" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor} numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {showsChevron ? <ChevronRight size={18} color={COLORS.textFaint} /> : accessory}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={title}
          accessibilityHint={subtitle}
          role={role}
          aria-checked={isChecked}
          disabled={disabled}
          style={styles.content}
          onPress={onPress}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gapLarge },
  content: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: SPACING.gapLarge,
  },
  texts: { flex: 1, gap: 1 },
});
