import type { Complaint } from '../../../../domain/complaints/complaint';
import { applyQueueDueDate } from '../../../../domain/complaints/dueDate';
import { isPubliclyVisible } from '../../../../domain/complaints/publicComplaint';
import { buildMapsWebUrl } from '../../../components/map/mapsUrls';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDistricts } from '../../../hooks/useDistricts';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { formatDueDate } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';

/** The owner's text can name a person, so the summary holds none of it but a title that is already public. */
export function useShareJobSummary(complaint: Complaint): () => void {
  const { t, language } = useLocale();
  const { fileSharing } = useDependencies();
  const { getDepartmentName, getCategoryName } = useCatalogueNames();
  const { getDistrictName } = useDistricts();

  function buildSummary(): string {
    const date = formatDueDate(applyQueueDueDate(complaint), 'date', language);
    return [
      complaint.refNo,
      complaint.isUrgent && t('fieldWork.urgentJob'),
      isPubliclyVisible(complaint) && complaint.title,
      `${getDepartmentName(complaint.departmentId)} · ${getCategoryName(complaint.categoryId)}`,
      getDistrictName(complaint.districtId),
      t('complaints.expectedBy', { date }),
      buildMapsWebUrl(complaint),
    ]
      .filter(Boolean)
      .join('\n');
  }

  return useAsyncAction(() => fileSharing.shareText(buildSummary())).execute;
}
