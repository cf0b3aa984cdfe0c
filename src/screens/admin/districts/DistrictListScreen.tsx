import { useState, type ReactNode } from 'react';
import { matchesBilingualName } from '../../../../domain/text/searchText';
import AppButton from '../../../components/AppButton';
import { MIN_SEARCHABLE_OPTION_COUNT } from '../../../components/dialogs/PickerSheet';
import SearchField from '../../../components/form/SearchField';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ListHeader from '../../../components/list/ListHeader';
import PagedList from '../../../components/list/PagedList';
import {
  useDistrictBoundaries,
  useDistricts,
} from '../../../hooks/useDistricts';
import { getSinglePageList } from '../../../hooks/usePagedList';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createDistrictIndexSource } from '../../../services/districtService';
import BackfillNotice from './BackfillNotice';
import DistrictMap from './DistrictMap';
import DistrictRow from './DistrictRow';

export default function DistrictListScreen({
  navigation,
}: AppScreenProps<'DistrictList'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { districts } = useDistricts();
  const boundaries = useDistrictBoundaries();
  const [searchText, setSearchText] = useState('');
  const index = useRemoteValue(createDistrictIndexSource(firebase));
  const backfillId = index.value?.backfillId;
  const list = getSinglePageList(
    { ...index, value: index.value === undefined ? undefined : districts },
    items =>
      items.filter(district => matchesBilingualName(district, searchText)),
  );
  return (
    <ScreenLayout
      title={t('districts.title')}
      footer={
        <AppButton
          icon="document-outline"
          label={t('districts.importFile')}
          onPress={() => navigation.navigate('DistrictImport')}
        />
      }
    >
      {(districts.length >= MIN_SEARCHABLE_OPTION_COUNT ||
        searchText !== '') && (
        <ListHeader>
          <SearchField
            label={t('common.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </ListHeader>
      )}
      <PagedList
        isCompact
        list={list}
        ItemComponent={DistrictRow}
        header={
          searchText === '' &&
          districts.length > 0 && (
            <ListHeader>
              {backfillId ? <BackfillNotice backfillId={backfillId} /> : null}
              <DistrictMap boundaries={boundaries} />
            </ListHeader>
          )
        }
        emptyState={{
          icon: 'map-outline',
          title: t(searchText ? 'common.noMatches' : 'districts.emptyTitle'),
          message: t(
            searchText
              ? 'catalogue.noMatchesMessage'
              : 'districts.emptyMessage',
          ),
        }}
      />
    </ScreenLayout>
  );
}
