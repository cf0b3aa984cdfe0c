import {
  addSupportTicketReplyContract,
  closeSupportTicketContract,
  createSupportTicketContract,
  updateSupportTicketContract,
} from '../../../domain/supportTickets/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import {
  addSupportTicketReply,
  listTicketReplyReads,
} from './addSupportTicketReply';
import { closeSupportTicket } from './closeSupportTicket';
import {
  createSupportTicket,
  listTicketCreationReads,
} from './createSupportTicket';
import { updateSupportTicket } from './updateSupportTicket';

export const supportTicketFeature: ServerFeature = {
  callables: [
    defineCallable(
      createSupportTicketContract,
      createSupportTicket,
      listTicketCreationReads,
    ),
    defineCallable(updateSupportTicketContract, updateSupportTicket),
    defineCallable(
      addSupportTicketReplyContract,
      addSupportTicketReply,
      listTicketReplyReads,
    ),
    defineCallable(closeSupportTicketContract, closeSupportTicket),
  ],
};
