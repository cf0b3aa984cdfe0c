import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import DistrictsField from '../../components/districts/DistrictsField';
import DateField from '../../components/form/DateField';
import SwitchField from '../../components/form/SwitchField';
import TimeField from '../../components/form/TimeField';
import TwoColumnGrid from '../../components/TwoColumnGrid';
import { useDistricts } from '../../hooks/useDistricts';
import { useLocale } from '../../i18n/useLocale';
import type {
  AnnouncementFormValues,
  AnnouncementSubmission,
} from './announcementFormSchema';
import FollowerCount from './FollowerCount';

interface NoticeFieldsProps {
  control: Control<AnnouncementFormValues, unknown, AnnouncementSubmission>;
  isPublished: boolean;
}

/** The composer's fields for a service notice. Renders nothing for news. */
export default function NoticeFields({
  control,
  isPublished,
}: NoticeFieldsProps): ReactNode {
  const { t } = useLocale();
  const { districts, districtTerm } = useDistricts();
  const [type, districtIds, hasPeriod, shouldNotifyAgain] = useWatch({
    control,
    name: ['type', 'districtIds', 'hasPeriod', 'shouldNotifyAgain'],
  });
  if (type !== 'service') {
    return null;
  }
  return (
    <>
      {districts.length > 0 && (
        <>
          <DistrictsField
            control={control}
            name="districtIds"
            label={districtTerm}
          />
          {isPublished && (
            <SwitchField
              control={control}
              name="shouldNotifyAgain"
              label={t('announcements.notifyAgain')}
            />
          )}
          {(!isPublished || shouldNotifyAgain) && (
            <FollowerCount districtIds={districtIds} />
          )}
        </>
      )}
      <SwitchField
        control={control}
        name="hasPeriod"
        label={t('announcements.hasPeriod')}
        hint={t(
          hasPeriod ? 'announcements.pinnedHint' : 'announcements.unpinnedHint',
        )}
      />
      {hasPeriod && (
        <TwoColumnGrid>
          <DateField
            control={control}
            name="startDate"
            label={t('announcements.startDate')}
          />
          <TimeField
            control={control}
            name="startTime"
            label={t('announcements.startTime')}
          />
          <DateField
            control={control}
            name="endDate"
            label={t('announcements.endDate')}
          />
          <TimeField
            control={control}
            name="endTime"
            label={t('announcements.endTime')}
          />
        </TwoColumnGrid>
      )}
    </>
  );
}
