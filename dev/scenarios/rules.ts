import { EMPTY_BLOCK_SELECTION, EMPTY_SELECTION } from '../../src/constants/protection';
import { saveDailyLimit, saveSelection, saveTimeBlock } from '../../src/store/rules/commands';
import { createBlockDraft, createLimitDraft, createSelection } from '../../test/protection/drafts';
import type { Scenario } from '../Scenario';

/** "Evening" and "Video" as a user saves them before granting permission. */
export const rulesWithoutApps: Scenario = async store => {
  await store.dispatch(saveTimeBlock(createBlockDraft({ selection: EMPTY_BLOCK_SELECTION })));
  await store.dispatch(saveDailyLimit(createLimitDraft({ selection: EMPTY_SELECTION })));
};

export const alwaysAvailableApps: Scenario = async store => {
  const selection = createSelection('app:Quietline', 'app:Shortcuts', 'app:Maps', 'app:Messages');
  await store.dispatch(saveSelection({ kind: 'alwaysAvailable' }, selection));
};

export const longRuleNames: Scenario = async store => {
  const name = 'Homework and music before bed!';
  await store.dispatch(saveTimeBlock(createBlockDraft({ id: 'longBlock', name, days: [0, 1, 3, 5] })));
  await store.dispatch(
    saveDailyLimit(createLimitDraft({ id: 'longLimit', name: 'W'.repeat(30), minutes: 715 })),
  );
};
