import type { MessageType } from '@einvoice/core/api/message';
import { FaultError, type Fault } from './fault';
import type { Message } from './messages';

/** It strikes once: the next message, or the next with this reference or type. */
export interface PlannedFault extends Fault {
  reference?: string;
  type?: MessageType;
}

/** Throws the first fault planned for a message, and takes it off the list. */
export function strike(planned: PlannedFault[], message: Message): void {
  const fault = planned.find(
    ({ reference = message.reference, type = message.type }) =>
      reference === message.reference && type === message.type,
  );
  if (!fault) return;
  planned.splice(planned.indexOf(fault), 1);
  throw new FaultError({ code: fault.code, reason: fault.reason });
}
