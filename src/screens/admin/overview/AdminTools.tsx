import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../../components/ListRow';
import SectionHeading from '../../../components/SectionHeading';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocale } from '../../../i18n/useLocale';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';
import ToolTile from './ToolTile';

const TOOL_GROUPS = [
  {
    titleKey: 'admin.tools',
    tools: [
      {
        route: 'ComplaintQueue',
        icon: 'file-tray-full-outline',
        labelKey: 'tabs.complaints',
      },
      {
        route: 'StaffFiling',
        icon: 'call-outline',
        labelKey: 'telephone.title',
      },
      {
        route: 'ReceptionPicker',
        icon: 'ticket-outline',
        labelKey: 'reception.title',
      },
      {
        route: 'BulkCancellationList',
        icon: 'close-circle-outline',
        labelKey: 'schedule.cancellations',
      },
      {
        route: 'Statistics',
        icon: 'stats-chart-outline',
        labelKey: 'statistics.title',
      },
      {
        route: 'ComplaintExport',
        icon: 'download-outline',
        labelKey: 'officer.export',
      },
    ],
  },
  {
    titleKey: 'admin.catalogueTools',
    tools: [
      {
        route: 'DepartmentList',
        icon: 'business-outline',
        labelKey: 'catalogue.departments',
      },
      {
        route: 'CategoryList',
        icon: 'pricetags-outline',
        labelKey: 'catalogue.categories',
      },
      {
        route: 'DistrictList',
        icon: 'map-outline',
        labelKey: 'districts.title',
      },
      {
        route: 'ServiceList',
        icon: 'time-outline',
        labelKey: 'schedule.services',
      },
      {
        route: 'ClosureList',
        icon: 'calendar-clear-outline',
        labelKey: 'schedule.closures',
      },
    ],
  },
  {
    titleKey: 'admin.systemTools',
    tools: [
      { route: 'AccountList', icon: 'people-outline', labelKey: 'staff.title' },
      {
        route: 'Settings',
        icon: 'settings-outline',
        labelKey: 'settings.title',
      },
      {
        route: 'Retention',
        icon: 'hourglass-outline',
        labelKey: 'personalData.retentionTitle',
      },
      { route: 'AuditLog', icon: 'receipt-outline', labelKey: 'audit.title' },
      { route: 'ApiKeyList', icon: 'key-outline', labelKey: 'apiKeys.title' },
    ],
  },
] as const;

/** Grids of tiles or, with large text, lists. */
export default function AdminTools(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const Tool = isLargeText ? ListRow : ToolTile;
  return TOOL_GROUPS.map(({ titleKey, tools }) => (
    <Fragment key={titleKey}>
      <SectionHeading title={t(titleKey)} />
      <View style={[styles.group, isLargeText ? styles.list : styles.grid]}>
        {tools.map(({ route, icon, labelKey }) => (
          <Tool
            key={route}
            icon={icon}
            title={t(labelKey)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  group: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.sm },
  list: { paddingHorizontal: spacing.lg },
});
