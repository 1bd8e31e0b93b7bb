import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { OpenModeOptions } from '../../components/social/OpenModeOptions';
import { SITES } from '../../domain/social/sites';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { openEntry } from '../../store/launcher/openEntry';
import { setOpenMode } from '../../store/social/commands';
import type { OpenMode } from '../../types/social';
import { FilterSummary } from './FilterSummary';

const OPEN_MODES = ['inApp', 'native'] as const;

export function FirstOpenChoiceScreen({ navigation, route }: ScreenProps<'FirstOpenChoice'>): ReactElement {
  const { platform, entryId } = route.params;
  const { name } = SITES[platform];
  const dispatch = useAppDispatch();
  const [openMode, selectOpenMode] = useState<OpenMode>('inApp');
  const [isSaving, setIsSaving] = useState(false);

  const handleOpen = async () => {
    setIsSaving(true);
    const { status } = await dispatch(setOpenMode(platform, openMode));
    if (status === 'failed') {
      setIsSaving(false);
      return;
    }
    navigation.goBack();
    dispatch(openEntry(entryId));
  };

  return (
    <Screen
      header={<ScreenHeader dismissKind="close" />}
      footer={
        <>
          <Button label={`Open ${name}`} isBusy={isSaving} onPress={handleOpen} />
          <AppText variant="caption" align="center" maxScale={1.3}>
            You can change this on the Plan screen.
          </AppText>
        </>
      }
    >
      <PageTitle title={`How should ${name} open?`} subtitle="Your launcher will remember." />
      <OpenModeOptions<OpenMode>
        platform={platform}
        openModes={OPEN_MODES}
        value={openMode}
        onChange={selectOpenMode}
      />
      {openMode === 'inApp' && <FilterSummary platform={platform} />}
    </Screen>
  );
}
