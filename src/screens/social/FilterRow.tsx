import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { Toggle } from '../../components/Toggle';
import { SPACING, TONES } from '../../constants/theme';
import { getFilterText } from '../../domain/social/filterTexts';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsLargeText } from '../../hooks/useFontScale';
import { setFilter } from '../../store/social/commands';
import { selectIsFilterFailing } from '../../store/social/selectors';
import type { FilterKey, Platform } from '../../types/filters';

interface FilterRowProps {
  platform: Platform;
  filterKey: FilterKey;
  isOn: boolean;
  onReport(): void;
}

export function FilterRow({ platform, filterKey, isOn, onReport }: FilterRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const isFailing = useAppSelector(state => isOn && selectIsFilterFailing(state, platform, filterKey));
  const { name, detail } = getFilterText(platform, filterKey);
  const reportButton = isFailing && (
    <TextButton
      label="Report"
      variant={isLargeText ? 'button' : 'label'}
      color={TONES.warning.text}
      onPress={onReport}
    />
  );

  return (
    <View>
      <ListRow
        title={name}
        subtitle={isFailing ? 'May not work right now' : detail}
        subtitleColor={isFailing ? TONES.warning.text : undefined}
        control={
          <>
            {!isLargeText && reportButton}
            <Toggle
              label={name}
              isOn={isOn}
              onChange={turnsOn => dispatch(setFilter(platform, filterKey, turnsOn))}
            />
          </>
        }
      />
      {isLargeText && reportButton && <View style={styles.reportRow}>{reportButton}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  reportRow: { alignItems: 'flex-start', marginTop: -SPACING.gapLarge },
});
