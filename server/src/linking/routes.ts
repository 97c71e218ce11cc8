import { unknownRoute } from '../http/app';
import type { Routes } from '../http/route';
import { optionalText } from '../http/shapes';

export const linkingRoutes: Routes<'createMemberLink'> = {
  createMemberLink: {
    summary: 'Make a page on which a member who has signed in can link their carrier',
    body: { memberId: optionalText, buyerEmail: optionalText },
    example: { memberId: '1001' },
    handle: unknownRoute,
  },
};
