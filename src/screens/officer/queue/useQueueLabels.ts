import { isOpenComplaintStatus } from '../../../../domain/complaints/complaintStatus';
import { isolateUserText } from '../../../../domain/text/bidi';
import { useDistricts } from '../../../hooks/useDistricts';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import type { QueueQuery, QueueView } from '../../../services/queueQuery';
import { useColleagueName } from './ColleaguesProvider';

interface QueueLabels {
  /** One for each filter that the user can clear. */
  filterLabels: string[];
  getViewLabel(view: QueueView): string;
}

export function useQueueLabels({
  officerId,
  departmentId,
  districtId,
  categoryId,
  assigneeId,
  status,
}: QueueQuery): QueueLabels {
  const { t } = useLocale();
  const { getDepartmentName, getCategoryName } = useCatalogueNames();
  const { getDistrictName } = useDistricts();
  const assigneeName =
    useColleagueName(assigneeId) ?? t('assignment.unnamedOfficer');
  const excludesOpenStatuses =
    status !== null && !isOpenComplaintStatus(status);
  return {
    filterLabels: [
      officerId === null
        ? departmentId && getDepartmentName(departmentId)
        : null,
      assigneeId && isolateUserText(assigneeName),
      districtId && getDistrictName(districtId),
      categoryId && getCategoryName(categoryId),
      status && t(`complaints.status.${status}`),
    ]
      .filter(label => label !== null)
      .map(label => label || t('statistics.deletedEntry')),
    getViewLabel: view =>
      view === 'open' && excludesOpenStatuses
        ? t('common.all')
        : t(`queue.view.${view}`),
  };
}
