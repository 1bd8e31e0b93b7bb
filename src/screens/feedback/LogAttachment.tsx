import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { ToggleRow } from '../../components/ToggleRow';
import { LAUNCHER_FONTS } from '../../constants/fonts';
import { COLORS } from '../../constants/theme';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTextStyle } from '../../hooks/useTextStyle';
import { toastRequested } from '../../store/app/slice';

interface LogAttachmentProps {
  /** The log as it was when the toggle was turned on, or null while it is off. */
  logs: string | null;
  onChange(logs: string | null): void;
}

export function LogAttachment({ logs, onChange }: LogAttachmentProps): ReactElement {
  const dispatch = useAppDispatch();
  const { eventLog } = useServices();
  const captionStyle = useTextStyle('caption', 1.3);

  const handleToggle = async (isOn: boolean) => {
    try {
      onChange(isOn ? await eventLog.read() : null);
    } catch {
      dispatch(toastRequested('The log couldn’t be read. You can send your message without it.'));
    }
  };

  return (
    <Section footnote={logs ? 'This is exactly what will be attached.' : undefined}>
      <ListCard>
        <ToggleRow
          title="Attach logs"
          subtitle="Event names and error codes only"
          isOn={logs !== null}
          onChange={handleToggle}
        />
        {logs === '' && (
          <AppText variant="caption" style={styles.emptyLog}>
            Nothing has gone wrong so far, so there is nothing to attach.
          </AppText>
        )}
        {logs ? (
          // A text view lays out only what is visible; a Text of 200 KB would exceed the largest iOS layer.
          <TextInput
            aria-label="Attached logs"
            value={logs}
            readOnly
            multiline
            allowFontScaling={false}
            style={[captionStyle, styles.log]}
          />
        ) : null}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  emptyLog: { paddingVertical: 14 },
  log: {
    height: 132,
    marginVertical: 12,
    color: COLORS.textMuted,
    fontFamily: LAUNCHER_FONTS.plexMono.fontFamily,
  },
});
