import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BulkAction } from '../../../../../domain/complaints/bulkActions';
import type { Complaint } from '../../../../../domain/complaints/complaint';
import {
  isOpenComplaintStatus,
  type ComplaintStatus,
} from '../../../../../domain/complaints/complaintStatus';
import AppIcon, { type IconName } from '../../../../components/AppIcon';
import AppPressable from '../../../../components/AppPressable';
import AppText from '../../../../components/AppText';
import FlashMessageInset from '../../../../components/feedback/FlashMessageInset';
import FontScaleLimit from '../../../../components/FontScaleLimit';
import { useLocale } from '../../../../i18n/useLocale';
import { colors } from '../../../../theme/colors';
import { iconSizes, sizes, spacing } from '../../../../theme/metrics';

interface ActionButton {
  name: BulkAction['name'];
  icon: IconName;
  acceptsStatus(status: ComplaintStatus): boolean;
}

const ACTION_BUTTONS: ActionButton[] = [
  {
    name: 'receive',
    icon: 'mail-open-outline',
    acceptsStatus: status => status === 'submitted',
  },
  {
    name: 'assign',
    icon: 'person-add-outline',
    acceptsStatus: isOpenComplaintStatus,
  },
  {
    name: 'resolve',
    icon: 'checkmark-circle-outline',
    acceptsStatus: isOpenComplaintStatus,
  },
  {
    name: 'reply',
    icon: 'chatbubble-outline',
    acceptsStatus: status => status !== 'closed',
  },
];

interface BulkActionBarProps {
  complaints: Complaint[];
  onPress(name: BulkAction['name']): void;
}

export default function BulkActionBar({
  complaints,
  onPress,
}: BulkActionBarProps): ReactNode {
  const { t } = useLocale();
  const disabledNames = ACTION_BUTTONS.filter(
    ({ acceptsStatus }) =>
      !complaints.some(({ status }) => acceptsStatus(status)),
  ).map(({ name }) => name);
  // Each button accepts the statuses of those before it, so the last one's reason explains them all.
  const lastDisabledName = disabledNames.at(-1);
  return (
    <FlashMessageInset style={styles.bar}>
      <FontScaleLimit>
        {complaints.length > 0 && lastDisabledName && (
          <AppText
            variant="caption"
            color="textInverseSecondary"
            isCentered
            style={styles.reason}
          >
            {t(`queue.unavailable.${lastDisabledName}`)}
          </AppText>
        )}
        <View style={styles.buttons}>
          {ACTION_BUTTONS.map(({ name, icon }) => {
            const isDisabled = disabledNames.includes(name);
            return (
              <AppPressable
                key={name}
                aria-label={t(`queue.action.${name}`)}
                disabled={isDisabled}
                onPress={() => onPress(name)}
                style={styles.button}
              >
                <AppIcon
                  name={icon}
                  size={iconSizes.header}
                  color={isDisabled ? 'inputBorder' : 'primary'}
                />
                <AppText
                  variant="caption"
                  color={isDisabled ? 'inputBorder' : 'textInverse'}
                  isCentered
                >
                  {t(`queue.action.${name}`)}
                </AppText>
              </AppPressable>
            );
          })}
        </View>
      </FontScaleLimit>
    </FlashMessageInset>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surfaceInverse },
  reason: { paddingTop: spacing.xs },
  buttons: { flexDirection: 'row' },
  button: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
  },
});
