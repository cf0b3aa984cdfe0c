import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppButton from '../../components/AppButton';
import InlineNotice from '../../components/feedback/InlineNotice';
import FontScaleLimit from '../../components/FontScaleLimit';
import PagedList from '../../components/list/PagedList';
import Row from '../../components/Row';
import type { DevicePosition } from '../../hooks/useDevicePosition';
import { usePagedList } from '../../hooks/usePagedList';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import type { PublicComplaintFilter } from '../../services/publicComplaintFilter';
import { createPublicComplaintListSource } from '../../services/publicComplaintService';
import PublicComplaintCard from './PublicComplaintCard';
import { useRevalidatingList } from './useCacheRevalidation';

interface PublicComplaintListProps {
  filter: PublicComplaintFilter;
  /** Null once the cards show distances. */
  distanceRequest: DevicePosition | null;
}

export default function PublicComplaintList({
  filter,
  distanceRequest,
}: PublicComplaintListProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const list = useRevalidatingList(
    usePagedList(createPublicComplaintListSource(firebase, filter)),
  );
  const isFiltered =
    filter.departmentId !== null ||
    filter.districtId !== null ||
    (filter.status !== null && filter.status !== 'open');

  return (
    <PagedList
      list={list}
      ItemComponent={PublicComplaintCard}
      header={
        <>
          <FontScaleLimit>
            <Row isWrapping style={styles.links}>
              {distanceRequest && (
                <AppButton
                  variant="link"
                  isCompact
                  icon="locate"
                  label={t('publicComplaints.showDistances')}
                  isPending={distanceRequest.isLocating}
                  onPress={distanceRequest.locateDevice}
                />
              )}
              <AppButton
                isCompact
                variant="link"
                icon="stats-chart"
                label={t('statistics.title')}
                onPress={() => navigation.navigate('Statistics')}
              />
            </Row>
          </FontScaleLimit>
          {distanceRequest?.failure && (
            <InlineNotice text={t('publicComplaints.distancesUnavailable')} />
          )}
        </>
      }
      emptyState={{
        icon: 'people-outline',
        title: t(
          filter.status === 'open'
            ? 'publicComplaints.noneOpen'
            : 'publicComplaints.emptyTitle',
        ),
        message: t(
          isFiltered ? 'common.changeFilters' : 'publicComplaints.emptyMessage',
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
