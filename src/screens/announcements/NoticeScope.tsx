import type { ReactNode } from 'react';
import type { Announcement } from '../../../domain/announcements/announcement';
import type { NoticePhase } from '../../../domain/announcements/serviceNotice';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import MetadataItem from '../../components/MetadataItem';
import Panel from '../../components/Panel';
import { useDistricts } from '../../hooks/useDistricts';
import { useLocale } from '../../i18n/useLocale';
import { tones } from '../../theme/colors';
import { formatNoticePeriod } from './formatNoticePeriod';
import { NOTICE_APPEARANCE } from './noticeAppearance';

interface NoticeScopeProps {
  notice: Pick<Announcement, 'districtIds' | 'period'>;
  phase: NoticePhase | null;
}

/** The period and districts of a service notice. Renders nothing when it has neither. */
export default function NoticeScope({
  notice: { districtIds, period },
  phase,
}: NoticeScopeProps): ReactNode {
  const { t, language } = useLocale();
  const districtNames = useDistricts().formatDistrictNames(districtIds);
  if (!period && !districtNames) {
    return null;
  }
  const { surface, text } =
    tones[phase ? NOTICE_APPEARANCE[phase].tone : 'neutral'];
  return (
    <Panel color={surface}>
      <Column gap="xs">
        {phase && (
          <AppText variant="label" color={text}>
            {t(`announcements.phase.${phase}`)}
          </AppText>
        )}
        {period && (
          <MetadataItem
            icon="time-outline"
            color="textPrimary"
            text={formatNoticePeriod(period, t, language)}
          />
        )}
        {districtNames !== '' && (
          <MetadataItem
            icon="map-outline"
            color="textPrimary"
            text={districtNames}
          />
        )}
      </Column>
    </Panel>
  );
}
