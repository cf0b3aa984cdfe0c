import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import AppIcon from '../../../components/AppIcon';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import BottomSheet from '../../../components/dialogs/BottomSheet';
import ListRow from '../../../components/ListRow';
import { useUnsentResolutions } from '../../../hooks/useUnsentResolutions';
import { useLocale } from '../../../i18n/useLocale';
import type { ResolutionDraft } from '../../../stores/resolutions/resolutionDraft';
import { colors } from '../../../theme/colors';
import { sizes, spacing } from '../../../theme/metrics';

export default function UnsentResolutionsBanner(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const drafts = useUnsentResolutions();
  const [isListOpen, setIsListOpen] = useState(false);

  function openComplaint({ complaintId }: ResolutionDraft): void {
    setIsListOpen(false);
    navigation.navigate('StaffComplaint', { complaintId });
  }

  if (drafts.length === 0) {
    return null;
  }
  return (
    <>
      <AppPressable
        onPress={() =>
          drafts.length === 1 ? openComplaint(drafts[0]) : setIsListOpen(true)
        }
        style={styles.banner}
      >
        <AppIcon name="cloud-upload-outline" color="primaryText" />
        <AppText variant="label" color="primaryText" style={styles.text}>
          {t('fieldWork.unsentResolutionCount', { count: drafts.length })}
        </AppText>
        <AppIcon name="chevron-forward" color="primaryText" />
      </AppPressable>
      {isListOpen && (
        <BottomSheet
          title={t('fieldWork.unsentResolutions')}
          onClose={() => setIsListOpen(false)}
        >
          <Column>
            {drafts.map(draft => (
              <ListRow
                key={draft.id}
                icon="cloud-upload-outline"
                title={isolateLeftToRight(draft.refNo)}
                onPress={() => openComplaint(draft)}
              />
            ))}
          </Column>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.primarySurface,
  },
  text: { flex: 1 },
});
