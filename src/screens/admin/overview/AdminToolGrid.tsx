import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import { useLocale } from '../../../i18n/useLocale';
import { colors } from '../../../theme/colors';
import { radii, sizes, spacing } from '../../../theme/metrics';

const TOOLS = [
  {
    route: 'ComplaintQueue',
    icon: 'file-tray-full-outline',
    labelKey: 'tabs.complaints',
  },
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
  { route: 'DistrictList', icon: 'map-outline', labelKey: 'districts.title' },
  { route: 'ServiceList', icon: 'time-outline', labelKey: 'schedule.services' },
  {
    route: 'ClosureList',
    icon: 'calendar-clear-outline',
    labelKey: 'schedule.closures',
  },
  {
    route: 'BulkCancellationList',
    icon: 'close-circle-outline',
    labelKey: 'schedule.cancellations',
  },
  { route: 'AccountList', icon: 'people-outline', labelKey: 'staff.title' },
  { route: 'Settings', icon: 'settings-outline', labelKey: 'settings.title' },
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
  {
    route: 'Retention',
    icon: 'hourglass-outline',
    labelKey: 'personalData.retentionTitle',
  },
  { route: 'AuditLog', icon: 'receipt-outline', labelKey: 'audit.title' },
  {
    route: 'ReceptionPicker',
    icon: 'ticket-outline',
    labelKey: 'reception.title',
  },
  { route: 'StaffFiling', icon: 'call-outline', labelKey: 'telephone.title' },
  { route: 'ApiKeyList', icon: 'key-outline', labelKey: 'apiKeys.title' },
] as const;

export default function AdminToolGrid(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {TOOLS.map(({ route, icon, labelKey }) => (
        <AppPressable
          key={route}
          aria-label={t(labelKey)}
          onPress={() => navigation.navigate(route)}
          style={styles.tool}
        >
          <IconTile icon={icon} size={sizes.button} />
          <AppText
            variant="caption"
            color="textBody"
            isCentered
            maxFontSizeMultiplier={1.3}
          >
            {t(labelKey)}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tool: {
    width: '33.3%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
