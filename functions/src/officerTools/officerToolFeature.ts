import {
  addInternalNoteContract,
  deleteReplyTemplateContract,
  exportComplaintsContract,
  saveReplyTemplateContract,
} from '../../../domain/officerTools/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { addInternalNote } from './addInternalNote';
import { exportComplaints } from './exportComplaints';
import { deleteReplyTemplate, saveReplyTemplate } from './replyTemplates';

export const officerToolFeature: ServerFeature = {
  callables: [
    defineCallable(addInternalNoteContract, addInternalNote),
    defineCallable(saveReplyTemplateContract, saveReplyTemplate),
    defineCallable(deleteReplyTemplateContract, deleteReplyTemplate),
    defineCallable(exportComplaintsContract, exportComplaints),
  ],
};
