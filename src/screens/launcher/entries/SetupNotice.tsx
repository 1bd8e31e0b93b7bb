import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { LauncherEntry } from '../../../types/launcher';

interface SetupNoticeProps {
  /** The entries that need setup. */
  entries: LauncherEntry[];
}

export function SetupNotice({ entries }: SetupNoticeProps): ReactElement | null {
  const navigation = useAppNavigation();
  const onlyEntry = entries.length === 1 ? entries[0] : undefined;
  if (entries.length === 0) {
    return null;
  }
  const problem = onlyEntry
    ? `${onlyEntry.label} doesn’t open yet.`
    : `${entries.length} apps don’t open yet.`;
  return (
    <Notice
      icon={Info}
      message={`${problem} A one-minute shortcut fixes that.`}
      link={{
        label: 'Show me how',
        onPress: () => navigation.navigate('ConnectionGuide', { entryId: onlyEntry?.id }),
      }}
    />
  );
}
