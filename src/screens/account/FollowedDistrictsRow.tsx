import { useState, type ReactNode } from 'react';
import ListRow from '../../components/ListRow';
import { useDistricts } from '../../hooks/useDistricts';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import FollowDistrictsSheet from '../announcements/FollowDistrictsSheet';
import { useFollowTitle } from '../announcements/useFollowTitle';

export default function FollowedDistrictsRow(): ReactNode {
  const { t } = useLocale();
  const { districts, formatDistrictNames } = useDistricts();
  const { followedDistrictIds } = useSignedInUser();
  const title = useFollowTitle();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (districts.length === 0) {
    return null;
  }
  return (
    <>
      <ListRow
        icon="map-outline"
        title={title}
        subtitle={
          formatDistrictNames(followedDistrictIds ?? []) ||
          t('announcements.followHint')
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FollowDistrictsSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
