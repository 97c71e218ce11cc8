import type { Allowance } from '@einvoice/core/api/allowance';
import type { OutsideAllowanceRequest } from '@einvoice/core/api/outside-invoice';
import { useState } from 'react';
import { useTexts } from '../../../i18n';
import type { Action } from '../../../queries/action';
import { useOutsideRefund } from '../../../queries/outside-invoices';
import { toast } from '../../../ui';
import { useRecentFrom } from '../just-given';
import { refundTexts } from '../refund-texts';
import { useShowAllowance } from '../showing';

interface Sending {
  send: Action<OutsideAllowanceRequest>;
  isGiven: boolean;
  /** After a lost reply, the next tap would give a second allowance, so the first must be seen. */
  hasUnseen: boolean;
  markSeen: () => void;
}

/** Gives the allowance that follows these earlier ones of its invoice, and then shows it. */
export function useSending(earlier: Allowance[]): Sending {
  const t = useTexts(refundTexts);
  const recentFrom = useRecentFrom();
  const [givenId, setGivenId] = useState<string>();
  const [sentPlace, setSentPlace] = useState(Infinity);
  const [seenId, setSeenId] = useState<string>();
  const refund = useOutsideRefund((id) => {
    toast(t.given);
    setGivenId(id);
  });
  useShowAllowance(givenId);

  const place = earlier.length + 1;
  const last = earlier.filter(({ status }) => status === 'issued').at(-1);
  function run(body: OutsideAllowanceRequest): void {
    setSentPlace(place);
    refund.run({ body, place });
  }
  return {
    send: { ...refund, run },
    isGiven: givenId !== undefined,
    hasUnseen: !!last && last.id !== seenId && (last.issuedAt >= recentFrom || place > sentPlace),
    markSeen() {
      refund.reset();
      setSeenId(last?.id);
    },
  };
}
