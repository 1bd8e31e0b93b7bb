import { deleteDesignsExcept, upsertDesign } from '../../database/designsRepository';
import { deleteEntriesExcept, upsertEntry } from '../../database/launcherEntriesRepository';
import { renumberEntries } from '../../domain/launcher/entries';
import type { LauncherData } from '../../types/launcher';
import { DONE } from '../defineCommand';
import type { StoreContext } from '../types';
import { launcherSaved } from './slice';

/** Makes `data` the stored launcher in one transaction. Only records with a new identity are written. */
export async function saveLauncher(context: StoreContext, data: LauncherData): Promise<typeof DONE> {
  const previous = context.getState().launcher;
  const updatedAt = context.services.clock.now();
  const entries = renumberEntries(data.entries);
  const designs = data.designs.map(design =>
    previous.designs.includes(design) ? design : { ...design, updatedAt },
  );

  await context.database.runTransaction(async sql => {
    await deleteDesignsExcept(
      sql,
      designs.map(design => design.id),
    );
    await deleteEntriesExcept(
      sql,
      entries.map(entry => entry.id),
    );
    for (const changedEntry of entries.filter(entry => !previous.entries.includes(entry))) {
      await upsertEntry(sql, changedEntry);
    }
    for (const changedDesign of designs.filter(design => !previous.designs.includes(design))) {
      await upsertDesign(sql, changedDesign);
    }
  });
  context.dispatch(launcherSaved({ entries, designs }));
  return DONE;
}
