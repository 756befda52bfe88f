import { upsertById } from './upsertById';

const items = Object.freeze([{ id: 'a' }, { id: 'b' }]);

it('appends an item with a new id', () => {
  expect(upsertById(items, { id: 'c' })).toEqual([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
});

it('replaces the item with the same id at its index', () => {
  expect(upsertById(items, { id: 'a', name: 'changed' })).toEqual([
    { id: 'a', name: 'changed' },
    { id: 'b' },
  ]);
});
