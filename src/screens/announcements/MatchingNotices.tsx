import type { ReactNode } from 'react';
import { sortNotices } from '../../../domain/announcements/serviceNotice';
import type { Coordinates } from '../../../domain/geography/coordinates';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import { usePinDistrictId } from '../../hooks/useDistricts';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createMatchingNoticeListSource } from '../../services/serviceNoticeService';
import NoticeStrip from './NoticeStrip';
import { usePinnedNoticeList } from './usePinnedNoticeList';

interface MatchingNoticesProps {
  departmentId: string;
  pin: Coordinates;
  /** Shows only the title of the first notice. */
  isCompact?: boolean;
}

/** The department's active and upcoming notices for the district of `pin`. Offline, it shows the cached ones. */
export default function MatchingNotices({
  departmentId,
  pin,
  isCompact = false,
}: MatchingNoticesProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const districtId = usePinDistrictId(pin);
  const notices = usePinnedNoticeList(
    createMatchingNoticeListSource(firebase, departmentId, districtId),
  ).value?.items;
  if (!notices?.length) {
    return null;
  }
  const sortedNotices = sortNotices(notices);
  if (isCompact) {
    return <NoticeStrip item={sortedNotices[0]} isTitleOnly />;
  }
  return (
    <Column gap="xs">
      <AppText role="heading" variant="label">
        {t('announcements.knownProblem')}
      </AppText>
      {sortedNotices.map(notice => (
        <NoticeStrip key={notice.id} item={notice} />
      ))}
    </Column>
  );
}
