import { buildListItems } from '../listItems';

const TODAY = '2027-05-13';
const NEWER_EVENT = { id: 'grant:2', date: '2027-04-20' };
const OLDER_EVENT = { id: 'grant:1', date: '2027-04-01' };

test('a month that spans two pages is one group under one heading', () => {
  expect(buildListItems([[NEWER_EVENT], [OLDER_EVENT]], TODAY)).toMatchObject([
    { type: 'heading', section: '2027-04' },
    { event: NEWER_EVENT, pageIndex: 0, isFirst: true, isLast: false },
    { event: OLDER_EVENT, pageIndex: 1, isFirst: false, isLast: true },
  ]);
});

test('an event that is in two pages is listed once', () => {
  const items = buildListItems([[NEWER_EVENT], [NEWER_EVENT, OLDER_EVENT]], TODAY);

  expect(items.map((item) => item.event?.id)).toEqual([undefined, 'grant:2', 'grant:1']);
});
