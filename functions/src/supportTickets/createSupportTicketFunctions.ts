import {
  addSupportTicketReplyContract,
  closeSupportTicketContract,
  createSupportTicketContract,
} from '../../../domain/supportTickets/contracts';
import { createCallable } from '../runtime/createCallable';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { addSupportTicketReply } from './addSupportTicketReply';
import { closeSupportTicket } from './closeSupportTicket';
import { createSupportTicket } from './createSupportTicket';

export function createSupportTicketFunctions(dependencies: ServerDependencies) {
  return {
    createSupportTicket: createCallable(
      dependencies,
      createSupportTicketContract,
      createSupportTicket,
    ),
    addSupportTicketReply: createCallable(
      dependencies,
      addSupportTicketReplyContract,
      addSupportTicketReply,
    ),
    closeSupportTicket: createCallable(
      dependencies,
      closeSupportTicketContract,
      closeSupportTicket,
    ),
  };
}
