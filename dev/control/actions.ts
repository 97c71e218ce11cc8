import { addNumbers, leaveTwoNumbers } from '../numbers';
import type { Playground } from '../playground';
import type { Fault } from '../turnkey/fault';

/** What the control page's buttons do. Two of them take a fault from their form. */
export const ACTIONS = {
  pause: ({ shop }) => shop.turnkey.pause(),
  resume: ({ shop }) => shop.turnkey.resume(),
  'hold-verdicts': ({ shop }) => shop.turnkey.holdVerdicts(),
  'release-verdicts': ({ shop }) => shop.turnkey.releaseVerdicts(),
  reject: ({ shop }, fault) => shop.turnkey.rejectNext(fault),
  refuse: ({ shop }, fault) => shop.turnkey.refuseNext(fault),
  summarise: ({ shop }) => shop.turnkey.summarise(),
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
} satisfies Record<string, (playground: Playground, fault: Fault) => unknown>;

export type Action = keyof typeof ACTIONS;
