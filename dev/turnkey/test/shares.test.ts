import { expect, it } from 'vitest';
import { blanks, blanksOf, SELLER, setUp, share } from './fixtures';

const BRANCH = '22099131';

it('takes only shares that are whole booklets of their range, and blanks only from their holder', async () => {
  const { send } = await setUp();
  const cases = [
    [share(BRANCH), '7001'],
    [share(BRANCH, [100, 199, 1]), 'E9998'],
    [share(BRANCH, [110, 159, 1]), 'E9998'],
    [share(BRANCH, [150, 249, 2]), 'E9998'],
    [share(BRANCH, [100, 199, 2], [150, 199, 1]), 'E9998'],
    [share(BRANCH, [100, 199, 2]), 'accepted'],
    [share(SELLER, [0, 99, 2]), 'accepted'],
    [blanks([100, 149]), 'E9998'],
    [blanksOf({ HeadBan: BRANCH }, [0, 49]), 'E9998'],
    [blanks([50, 99]), 'accepted'],
    [share(BRANCH, [50, 199, 3]), 'E9998'],
  ];
  expect(await send(...cases.map(([xml]) => xml))).toEqual(cases.map(([, verdict]) => verdict));
});
