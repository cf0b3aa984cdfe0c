import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  POST_TYPES,
  type PostType,
} from '../../../domain/lostFound/lostFoundPost';
import DistrictFilterChip from '../../components/districts/DistrictFilterChip';
import FloatingAddButton from '../../components/FloatingAddButton';
import FontScaleLimit from '../../components/FontScaleLimit';
import SearchField from '../../components/form/SearchField';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ListHeader from '../../components/list/ListHeader';
import PagedList from '../../components/list/PagedList';
import Row from '../../components/Row';
import TopTabs from '../../components/TopTabs';
import { usePagedList } from '../../hooks/usePagedList';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useSearchText } from '../../hooks/useSearchText';
import { useOptionalUser, useRequireSignIn } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createOpenPostListSource,
  createOwnOpenPostsSource,
} from '../../services/lostFoundService';
import PostCard from './PostCard';
import ThreadListButton from './ThreadListButton';

export default function LostFoundScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const requireSignIn = useRequireSignIn();
  const [type, setType] = useState<PostType>('lost');
  const [districtId, setDistrictId] = useState<string | null>(null);
  const { typedText, setTypedText, searchText } = useSearchText();
  const list = usePagedList(
    createOpenPostListSource(firebase, type, searchText, districtId),
  );
  const user = useOptionalUser();
  // A projection names no owner. This cache entry lets the post screen identify which listed posts are the user's.
  useRemoteValue(user && createOwnOpenPostsSource(firebase, user.id));
  const action = {
    label: t('lostFound.newPost'),
    onPress: () =>
      requireSignIn(() => navigation.navigate('LostFoundForm', { type })),
  };
  return (
    <ScreenLayout
      title={t('lostFound.title')}
      color="background"
      action={<ThreadListButton />}
    >
      <TopTabs
        options={POST_TYPES.map(value => ({
          value,
          label: t(`lostFound.tab.${value}`),
        }))}
        value={type}
        onChange={setType}
      />
      <ListHeader>
        <FontScaleLimit>
          <Row>
            <View style={styles.search}>
              <SearchField
                label={t('lostFound.search')}
                placeholder={t('common.search')}
                value={typedText}
                onChangeText={setTypedText}
              />
            </View>
            <DistrictFilterChip value={districtId} onChange={setDistrictId} />
          </Row>
        </FontScaleLimit>
      </ListHeader>
      <PagedList
        list={list}
        ItemComponent={PostCard}
        emptyState={
          districtId !== null
            ? {
                icon: 'search-outline',
                title: t('common.noMatches'),
                message: t('common.changeFilters'),
                action: {
                  label: t('common.clearFilters'),
                  onPress: () => setDistrictId(null),
                },
              }
            : {
                icon: 'search-outline',
                title: t(
                  searchText ? 'common.noMatches' : 'lostFound.emptyTitle',
                ),
                message: t(
                  searchText
                    ? 'lostFound.noMatchesMessage'
                    : 'lostFound.emptyMessage',
                ),
                action,
              }
        }
      />
      <FloatingAddButton {...action} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ search: { flex: 1, minWidth: '45%' } });
