import { useDistricts } from '../../hooks/useDistricts';
import { useLocale } from '../../i18n/useLocale';

/** Returns "Follow your district", with the governorate's word for a district. */
export function useFollowTitle(): string {
  const { t } = useLocale();
  const term = useDistricts().districtTerm.toLowerCase();
  return t('announcements.followTitle', { term });
}
