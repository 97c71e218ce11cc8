import { addNumbers, leaveTwoNumbers } from '../numbers';
import type { Playground } from '../playground';
import type { Fault } from '../turnkey/fault';

/** The fields of all the page's forms. Each action reads only its own. */
export type Form = Fault & Record<'number' | 'date' | 'buyerTaxId' | 'total', string>;

function draw({ shop: { turnkey }, linking }: Playground, number: string, paid: boolean): void {
  const entry = turnkey.ledger.find(number);
  const linked = entry?.state === 'issued' && linking.links.has(entry.carrier?.hiddenId ?? '');
  turnkey.draw([{ number, paid, linked }]);
}

/** What the control page's buttons do. */
export const ACTIONS = {
  pause: ({ shop }) => shop.turnkey.pause(),
  resume: ({ shop }) => shop.turnkey.resume(),
  'hold-verdicts': ({ shop }) => shop.turnkey.holdVerdicts(),
  'release-verdicts': ({ shop }) => shop.turnkey.releaseVerdicts(),
  reject: ({ shop }, { code, reason }) => shop.turnkey.rejectNext({ code, reason }),
  refuse: ({ shop }, { code, reason }) => shop.turnkey.refuseNext({ code, reason }),
  summarise: ({ shop }) => shop.turnkey.summarise(),
  'add-outside': ({ shop }, form) =>
    shop.turnkey.ledger.addSentElsewhere({ ...form, totalAmount: Number(form.total) }),
  win: (playground, { number }) => draw(playground, number, false),
  'win-paid': (playground, { number }) => draw(playground, number, true),
  'time-out': ({ door }) => door.loseNextReply('silence'),
  cut: ({ door }) => door.loseNextReply('cut'),
  'go-offline': ({ door }) => (door.offline = true),
  'go-online': ({ door }) => (door.offline = false),
  'remove-paper': ({ printer }) => printer.setMode('out-of-paper'),
  'load-paper': ({ printer }) => printer.setMode('on'),
  'defer-mail': ({ mailSink }) => (mailSink.mood = 'busy'),
  'accept-mail': ({ mailSink }) => (mailSink.mood = 'accepting'),
  'silence-check': ({ codeCheck }) => (codeCheck.mood = 'silent'),
  'answer-check': ({ codeCheck }) => (codeCheck.mood = 'answering'),
  'leave-two-numbers': ({ shop }) => leaveTwoNumbers(shop),
  'add-numbers': ({ shop }) => addNumbers(shop),
  reset: (playground) => playground.reset(),
} satisfies Record<string, (playground: Playground, form: Form) => unknown>;

export type Action = keyof typeof ACTIONS;
