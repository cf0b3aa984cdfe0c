import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  getAnnouncementText,
  isAnnouncementEdited,
  type Announcement,
} from '../../../domain/announcements/announcement';
import { getNoticePhase } from '../../../domain/announcements/serviceNotice';
import AppText from '../../components/AppText';
import type { ListItemProps } from '../../components/list/PagedList';
import TintedStrip from '../../components/TintedStrip';
import UserText from '../../components/UserText';
import { useDistricts } from '../../hooks/useDistricts';
import { useLiveServerTime } from '../../hooks/useServerTime';
import { useLocale } from '../../i18n/useLocale';
import { tones } from '../../theme/colors';
import { formatNoticePeriod } from './formatNoticePeriod';
import { NOTICE_APPEARANCE } from './noticeAppearance';

interface NoticeStripProps extends ListItemProps<Announcement> {
  isTitleOnly?: boolean;
}

/** Renders nothing for a notice without a period. */
export default function NoticeStrip({
  item: notice,
  isTitleOnly = false,
}: NoticeStripProps): ReactNode {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { formatDistrictNames } = useDistricts();
  const phase = getNoticePhase(notice, useLiveServerTime());
  if (!phase || !notice.period) {
    return null;
  }

  function openNotice(): void {
    navigation.navigate('Announcement', { announcementId: notice.id });
  }

  const appearance = NOTICE_APPEARANCE[phase];
  const title = (
    <UserText variant="label" color="textPrimary" numberOfLines={2}>
      {getAnnouncementText(notice, language).title}
    </UserText>
  );
  if (isTitleOnly) {
    return (
      <TintedStrip {...appearance} onPress={openNotice}>
        {title}
      </TintedStrip>
    );
  }
  const labels = [
    t(`announcements.phase.${phase}`),
    isAnnouncementEdited(notice) && t('announcements.updated'),
    formatDistrictNames(notice.districtIds),
  ];
  return (
    <TintedStrip {...appearance} onPress={openNotice}>
      <UserText
        variant="caption"
        color={tones[appearance.tone].text}
        numberOfLines={1}
      >
        {labels.filter(Boolean).join(' · ')}
      </UserText>
      {title}
      <AppText variant="secondary">
        {formatNoticePeriod(notice.period, t, language)}
      </AppText>
    </TintedStrip>
  );
}
