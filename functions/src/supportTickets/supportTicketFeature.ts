import {
  addSupportTicketReplyContract,
  closeSupportTicketContract,
  createSupportTicketContract,
  updateSupportTicketContract,
} from '../../../domain/supportTickets/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { addSupportTicketReply } from './addSupportTicketReply';
import { closeSupportTicket } from './closeSupportTicket';
import { createSupportTicket } from './createSupportTicket';
import { updateSupportTicket } from './updateSupportTicket';

export const supportTicketFeature: ServerFeature = {
  callables: [
    defineCallable(createSupportTicketContract, createSupportTicket),
    defineCallable(updateSupportTicketContract, updateSupportTicket),
    defineCallable(addSupportTicketReplyContract, addSupportTicketReply),
    defineCallable(closeSupportTicketContract, closeSupportTicket),
  ],
};
