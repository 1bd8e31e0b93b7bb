import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../constants/theme';
import { getUniqueDesignName, hasSameContent } from '../../domain/launcher/designs';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useServices } from '../../hooks/useServices';
import { toastRequested } from '../../store/app/slice';
import { createDesign, editDesign } from '../../store/launcher/designCommands';
import { selectDesign, selectDesigns } from '../../store/launcher/selectors';
import { homeDesignChosen } from '../../store/preferences/slice';
import type { DesignDraft } from '../../types/launcher';
import { ColorControls } from './design/ColorControls';
import { DesignNameSheet } from './design/DesignNameSheet';
import { DesignOptions } from './design/DesignOptions';
import { PreviewPanel, type PreviewPanelHandle } from './design/PreviewPanel';
import { TypographyControls } from './design/TypographyControls';

export function DesignEditorScreen({ route }: ScreenProps<'DesignEditor'>): ReactElement {
  const { designId, isNew = false } = route.params ?? {};
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const designs = useAppSelector(selectDesigns);
  const design = useAppSelector(state => selectDesign(state, designId));
  const [changes, setChanges] = useState<Partial<DesignDraft>>({});
  const [isNaming, setIsNaming] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const previewRef = useRef<PreviewPanelHandle>(null);
  const buttonStyle = useIsLargeText() ? styles.contentWidthButton : styles.equalWidthButton;
  const draft = { ...design, ...changes };

  const handleChange = (newChanges: Partial<DesignDraft>) =>
    setChanges(previous => ({ ...previous, ...newChanges }));

  const finishEditing = () => {
    haptics.playSuccess();
    setIsFinished(true);
  };

  const handleSave = async () => {
    if ((await dispatch(editDesign(design.id, changes))).status === 'done') {
      finishEditing();
    }
  };

  const handleSaveAsNew = async (name: string) => {
    const result = await dispatch(createDesign({ ...draft, name }));
    if (result.status !== 'done') {
      return;
    }
    // A user who came to restyle Home expects to see the result there.
    if (!designId && !isNew) {
      dispatch(homeDesignChosen(result.design.id));
    }
    dispatch(toastRequested(`Saved. To use ${result.design.name}, hold your widget and tap Edit Widget.`));
    setIsNaming(false);
    finishEditing();
  };

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={isNew ? 'New design' : draft.name} />
          <PreviewPanel ref={previewRef} draft={draft} />
        </>
      }
      footer={
        <View style={styles.buttons}>
          {!isNew && (
            <Button
              label="Save as new"
              variant="neutral"
              style={buttonStyle}
              onPress={() => setIsNaming(true)}
            />
          )}
          <Button label="Save" style={buttonStyle} onPress={isNew ? () => setIsNaming(true) : handleSave} />
        </View>
      }
    >
      <TypographyControls
        draft={draft}
        onChange={handleChange}
        onDrag={values => previewRef.current?.showDraggedValues(values)}
      />
      <ColorControls palette={draft} onChange={handleChange} />
      <DesignOptions draft={draft} showsName={!isNew} onChange={handleChange} />
      <DesignNameSheet
        title="Name the new design"
        initialName={isNaming ? getUniqueDesignName(isNew ? 'My design' : draft.name, designs) : undefined}
        submitLabel="Save design"
        onSubmit={handleSaveAsNew}
        onClose={() => setIsNaming(false)}
      />
      <DiscardChangesGuard hasChanges={!hasSameContent(draft, design)} isFinished={isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.gapLarge },
  equalWidthButton: { flex: 1 },
  contentWidthButton: { flexGrow: 1 },
});
