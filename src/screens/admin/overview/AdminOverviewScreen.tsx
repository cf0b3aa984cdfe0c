import type { ReactNode } from 'react';
import { getLocalisedName } from '../../../../domain/language';
import RemoteContent from '../../../components/feedback/RemoteContent';
import ScrollContent from '../../../components/layout/ScrollContent';
import { useRemoteGovernorate } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import ComplaintSearch from '../../officer/queue/ComplaintSearch';
import StaffDraftsBanner from '../../telephone/StaffDraftsBanner';
import AdminTools from './AdminTools';
import OverviewLayout from './OverviewLayout';
import QueueSizesPanel from './QueueSizesPanel';
import SetupChecklist from './SetupChecklist';
import UnstaffedQueues from './UnstaffedQueues';
import { useStaffing } from './useStaffing';

export default function AdminOverviewScreen(): ReactNode {
  const { t, language } = useLocale();
  const remoteGovernorate = useRemoteGovernorate();
  const staffing = useStaffing();
  const settings = remoteGovernorate.value?.settings;
  return (
    <OverviewLayout
      scopeName={settings ? getLocalisedName(settings, language) : ''}
    >
      <StaffDraftsBanner />
      <ComplaintSearch placeholder={t('admin.searchPlaceholder')}>
        <RemoteContent remoteValue={remoteGovernorate}>
          {governorate => (
            <ScrollContent>
              <QueueSizesPanel />
              <UnstaffedQueues remoteStaffing={staffing} />
              <SetupChecklist
                governorate={governorate}
                staffing={staffing.value ?? {}}
              />
              <AdminTools />
            </ScrollContent>
          )}
        </RemoteContent>
      </ComplaintSearch>
    </OverviewLayout>
  );
}
