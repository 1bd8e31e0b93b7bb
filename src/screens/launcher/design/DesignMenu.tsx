import Copy from 'lucide-react-native/icons/copy';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { createDesign, deleteDesign, editDesign } from '../../../store/launcher/designCommands';
import { selectDesigns, selectHomeDesign } from '../../../store/launcher/selectors';
import { homeDesignChosen } from '../../../store/preferences/slice';
import type { Design } from '../../../types/launcher';
import { DesignNameSheet } from './DesignNameSheet';

interface DesignMenuProps {
  /** Null closes the menu. */
  design: Design | null;
  onClose(): void;
}

/** A design's actions, and the sheets that follow Rename and Delete. */
export function DesignMenu({ design, onClose }: DesignMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const homeDesignId = useAppSelector(state => selectHomeDesign(state).id);
  const isOnlyDesign = useAppSelector(state => selectDesigns(state).length === 1);
  const [designToRename, setDesignToRename] = useState<Design | null>(null);
  const [designToDelete, setDesignToDelete] = useState<Design | null>(null);

  const getActions = (target: Design): SheetAction[] => {
    const actions: (SheetAction | false)[] = [
      target.id !== homeDesignId && {
        label: 'Show on Home',
        icon: House,
        onPress: () => dispatch(homeDesignChosen(target.id)),
      },
      {
        label: 'Edit apps',
        icon: List,
        onPress: () => navigation.navigate('LauncherEditor', { designId: target.id }),
      },
      { label: 'Rename', icon: Pencil, onPress: () => setDesignToRename(target) },
      { label: 'Duplicate', icon: Copy, onPress: () => dispatch(createDesign(target)) },
      !isOnlyDesign && {
        label: 'Delete',
        icon: Trash,
        variant: 'destructive',
        onPress: () => setDesignToDelete(target),
      },
    ];
    return actions.filter(action => action !== false);
  };

  const handleRename = async (name: string) => {
    if (designToRename && (await dispatch(editDesign(designToRename.id, { name }))).status === 'done') {
      setDesignToRename(null);
    }
  };

  const handleDelete = () => designToDelete && dispatch(deleteDesign(designToDelete.id));

  return (
    <>
      <ActionSheet
        isOpen={design !== null}
        title={design?.name ?? ''}
        message={isOnlyDesign ? 'Your only design can’t be deleted.' : undefined}
        actions={design ? getActions(design) : []}
        onClose={onClose}
      />
      <DesignNameSheet
        title="Rename design"
        initialName={designToRename?.name}
        submitLabel="Save name"
        onSubmit={handleRename}
        onClose={() => setDesignToRename(null)}
      />
      <ActionSheet
        isOpen={designToDelete !== null}
        title={`Delete ${designToDelete?.name}?`}
        message="Widgets that show it switch to your first design. Apps that are only in this design leave your launcher."
        actions={[{ label: 'Delete design', variant: 'destructive', onPress: handleDelete }]}
        onClose={() => setDesignToDelete(null)}
      />
    </>
  );
}
