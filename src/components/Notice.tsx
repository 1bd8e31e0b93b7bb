import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING, TONES, type Tone } from '../constants/theme';
import type { IconComponent } from '../types/icon';
import { AppText } from './AppText';
import { Card } from './Card';
import { TextButton } from './TextButton';

interface NoticeProps {
  tone?: Tone;
  icon: IconComponent;
  title?: string;
  message: string;
  link?: { label: string; onPress(): void };
  /** Shown at full width under the text; usually one button. */
  children?: ReactNode;
}

export function Notice({
  tone = 'information',
  icon: Icon,
  title,
  message,
  link,
  children,
}: NoticeProps): ReactElement {
  const { fill, border, text } = TONES[tone];
  return (
    <Card style={[styles.notice, { backgroundColor: fill, borderColor: border }]}>
      <View style={styles.row}>
        <View style={styles.icon}>
          <Icon size={18} color={text} />
        </View>
        <View style={styles.texts}>
          {title ? (
            <AppText variant="button" color={text} maxScale={2}>
              {title}
            </AppText>
          ) : null}
          <AppText color={title ? COLORS.textSecondary : text}>{message}</AppText>
          {link && (
            <View style={styles.link}>
              <TextButton variant="button" color={text} {...link} />
            </View>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 12 },
  row: { flexDirection: 'row', gap: SPACING.gapLarge },
  icon: { paddingTop: 2 },
  texts: { flex: 1, gap: 4 },
  link: { alignItems: 'flex-start', marginTop: -8, marginBottom: -12 },
});
