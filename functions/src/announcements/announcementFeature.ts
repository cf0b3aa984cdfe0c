import {
  deleteAnnouncementContract,
  publishAnnouncementContract,
  updateAnnouncementContract,
} from '../../../domain/announcements/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { deleteAnnouncement } from './deleteAnnouncement';
import { publishAnnouncement } from './publishAnnouncement';
import { updateAnnouncement } from './updateAnnouncement';

export const announcementFeature: ServerFeature = {
  callables: [
    defineCallable(publishAnnouncementContract, publishAnnouncement),
    defineCallable(updateAnnouncementContract, updateAnnouncement),
    defineCallable(deleteAnnouncementContract, deleteAnnouncement),
  ],
};
