import { unknownRoute } from '../http/app';
import type { Routes } from '../http/route';
import { optionalText } from '../http/shapes';

export const mailRoutes: Routes<'mailInvoice' | 'dismissMailRefusal'> = {
  mailInvoice: {
    summary: "Send an invoice's mail again",
    body: { to: optionalText },
    example: {},
    handle: unknownRoute,
  },
  dismissMailRefusal: { summary: "Give up on an invoice's refused mail", handle: unknownRoute },
};
