import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { COLORS } from '../../constants/theme';
import { checkInSchema, getReviewedWeekStart, MAX_NOTE_LENGTH } from '../../domain/insights/checkIn';
import { getFieldErrors } from '../../domain/validation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { removeCheckIn, saveCheckIn } from '../../store/insights/checkInCommands';
import { selectFirstDate } from '../../store/insights/selectors';
import type { CheckIn, CheckInChange } from '../../types/insights';
import type { LocalDate } from '../../types/time';
import { ChangesField } from './ChangesField';
import { formatCheckInWeek } from './formatDates';
import { MoodField } from './MoodField';
import { WeekNumbers } from './WeekNumbers';

interface CheckInFormProps {
  weekStart: LocalDate;
  checkIn: CheckIn | null;
  onSaved(changes: CheckInChange[]): void;
}

export function CheckInForm({ weekStart, checkIn, onSaved }: CheckInFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const today = useToday();
  const firstDate = useClockSelector(selectFirstDate);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);

  const form = useFormik({
    initialValues: {
      mood: checkIn?.mood ?? null,
      note: checkIn?.note ?? '',
      changes: checkIn?.changes ?? [],
    },
    validate: values => getFieldErrors(checkInSchema, values),
    async onSubmit({ mood, note, changes }) {
      const result = mood && (await dispatch(saveCheckIn(weekStart, { mood, note, changes })));
      if (result?.status === 'done') {
        haptics.playSuccess();
        onSaved(changes);
      }
    },
  });

  const handleDelete = async () => {
    const { status } = await dispatch(removeCheckIn(weekStart));
    setIsDeleted(status === 'done');
  };

  return (
    <Screen
      header={<ScreenHeader title={checkIn ? formatCheckInWeek(weekStart, today) : 'Weekly check-in'} />}
      footer={
        <>
          {/* The field's own error may have scrolled out of view. */}
          {form.submitCount > 0 && !form.isValid && (
            <AppText variant="caption" align="center" maxScale={1.5}>
              {form.errors.mood ? 'Pick a mood to save.' : 'Shorten the note to save.'}
            </AppText>
          )}
          <Button
            label={checkIn ? 'Save changes' : 'Save check-in'}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {firstDate < today && (
        <WeekNumbers weekStart={getReviewedWeekStart(weekStart, firstDate)} today={today} />
      )}
      <MoodField
        value={form.values.mood}
        error={form.submitCount > 0 && form.errors.mood}
        onChange={mood => form.setFieldValue('mood', mood)}
      />
      <TextField
        label="Note"
        placeholder="What helped, and what got in the way?"
        multiline
        characterLimit={MAX_NOTE_LENGTH}
        value={form.values.note}
        error={form.errors.note}
        onChangeText={form.handleChange('note')}
      />
      <ChangesField
        value={form.values.changes}
        onChange={changes => form.setFieldValue('changes', changes)}
      />
      {checkIn && (
        <TextButton
          label="Delete check-in"
          color={COLORS.errorText}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      <ActionSheet
        isOpen={isConfirmingDelete}
        title="Delete this check-in?"
        message="This can’t be undone."
        actions={[{ label: 'Delete', variant: 'destructive', onPress: handleDelete }]}
        onClose={() => setIsConfirmingDelete(false)}
      />
      <DiscardChangesGuard hasChanges={form.dirty} isFinished={isDeleted} />
    </Screen>
  );
}
