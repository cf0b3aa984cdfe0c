import {
  addSupportTicketReplyContract,
  closeSupportTicketContract,
  createSupportTicketContract,
} from '../../../domain/supportTickets/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { addSupportTicketReply } from './addSupportTicketReply';
import { closeSupportTicket } from './closeSupportTicket';
import { createSupportTicket } from './createSupportTicket';

export const supportTicketFeature: ServerFeature = {
  callables: [
    defineCallable(createSupportTicketContract, createSupportTicket),
    defineCallable(addSupportTicketReplyContract, addSupportTicketReply),
    defineCallable(closeSupportTicketContract, closeSupportTicket),
  ],
};
