import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiscardChangesGuard } from '../../../components/DiscardChangesGuard';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../constants/theme';
import { nameSchema } from '../../../domain/launcher/schemas';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { renameEntry } from '../../../store/launcher/entryCommands';
import type { LauncherEntry } from '../../../types/launcher';

interface EntryLabelFieldProps {
  entry: LauncherEntry;
  onFinish(): void;
}

/** Saves on Return, on blur and when the screen closes. An invalid or unsaved label stays in the field. */
export function EntryLabelField({ entry, onFinish }: EntryLabelFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const [label, setLabel] = useState(entry.label);
  const { value: validLabel, error } = nameSchema.validate(label);
  const isBlank = label.trim() === '';

  const saveLabel = async (): Promise<boolean> => {
    if (error) {
      return false;
    }
    return (
      validLabel === entry.label || (await dispatch(renameEntry(entry.id, validLabel))).status === 'done'
    );
  };

  const handleSubmit = async () => {
    if (await saveLabel()) {
      onFinish();
    }
  };

  // Leaving the screen unmounts a focused field without a blur event.
  const handleUnmount = useEffectEvent(saveLabel);
  useEffect(
    () => () => {
      handleUnmount();
    },
    [],
  );

  return (
    <View style={styles.field}>
      <TextField
        label={`Name of ${entry.label}`}
        hidesLabel
        value={label}
        error={error?.message}
        autoFocus
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setLabel}
        onSubmitEditing={handleSubmit}
        onBlur={isBlank ? onFinish : handleSubmit}
      />
      <DiscardChangesGuard hasChanges={error !== undefined && !isBlank} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, paddingVertical: SPACING.gapSmall, paddingRight: SPACING.gap },
});
