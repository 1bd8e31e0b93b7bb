import { INITIAL_DESIGN } from '../../constants/launcher';
import { getUniqueDesignName, hasSameContent } from './designs';

test.each([
  ['Night', ['Day'], 'Night'],
  ['night', ['Night'], 'night 2'],
  ['Night 2', ['Night', 'Night 2'], 'Night 3'],
  ['🙂'.repeat(30), ['🙂'.repeat(30)], `${'🙂'.repeat(28)} 2`],
])('names "%s" beside %j "%s"', (name, takenNames, expectedName) => {
  expect(
    getUniqueDesignName(
      name,
      takenNames.map(takenName => ({ name: takenName })),
    ),
  ).toBe(expectedName);
});

test('compares the entries of two drafts regardless of their order', () => {
  const draft = { ...INITIAL_DESIGN, entryIds: ['a', 'b'] };

  expect(hasSameContent(draft, { ...draft, entryIds: ['b', 'a'] })).toBe(true);
  expect(hasSameContent(draft, { ...draft, entryIds: ['a'] })).toBe(false);
});
