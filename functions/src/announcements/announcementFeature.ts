import {
  countDistrictFollowersContract,
  deleteAnnouncementContract,
  publishAnnouncementContract,
  setFollowedDistrictsContract,
  updateAnnouncementContract,
} from '../../../domain/announcements/contracts';
import { defineCallable } from '../runtime/callable';
import { defineTaskTrigger } from '../runtime/documentTrigger';
import type { ServerFeature } from '../runtime/serverFeature';
import {
  correctNoticeNotifications,
  noticeCorrectionSchema,
} from './correctNoticeNotifications';
import { deleteAnnouncement } from './deleteAnnouncement';
import {
  countDistrictFollowers,
  setFollowedDistricts,
} from './districtFollowers';
import { noticeFanOutSchema } from './noticeFanOut';
import { notifyDistrictFollowers } from './notifyDistrictFollowers';
import { publishAnnouncement } from './publishAnnouncement';
import { updateAnnouncement } from './updateAnnouncement';

export const announcementFeature: ServerFeature = {
  callables: [
    defineCallable(publishAnnouncementContract, publishAnnouncement),
    defineCallable(updateAnnouncementContract, updateAnnouncement),
    defineCallable(deleteAnnouncementContract, deleteAnnouncement),
    defineCallable(countDistrictFollowersContract, countDistrictFollowers),
    defineCallable(setFollowedDistrictsContract, setFollowedDistricts),
  ],
  triggers: {
    notifyDistrictFollowers: defineTaskTrigger(
      'noticeFanOuts',
      noticeFanOutSchema,
      notifyDistrictFollowers,
      { isRetainedAfterCompletion: true },
    ),
    correctNoticeNotifications: defineTaskTrigger(
      'noticeCorrections',
      noticeCorrectionSchema,
      correctNoticeNotifications,
    ),
  },
};
