import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import InboxButton from '../../../components/InboxButton';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { useSignedInUser } from '../../../hooks/useSession';
import type { QueueQuery } from '../../../services/queueQuery';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import InitialsAvatar from './InitialsAvatar';
import QueueMenu from './QueueMenu';
import QueueToolButtons from './QueueToolButtons';

const AVATAR_SIZE = 40;
/** On a narrower window, the department's name needs the avatar's width. */
const MIN_WINDOW_WIDTH_WITH_AVATAR = 375;

interface QueueHeaderProps {
  queueQuery: QueueQuery;
}

export default function QueueHeader({
  queueQuery,
}: QueueHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { displayName } = useSignedInUser();
  const { getDepartmentName } = useCatalogueNames();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      {width >= MIN_WINDOW_WIDTH_WITH_AVATAR && (
        <View style={styles.avatar}>
          <InitialsAvatar
            name={displayName}
            label={displayName}
            size={AVATAR_SIZE}
            tone="primary"
          />
        </View>
      )}
      <AppText
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScales.barTitle}
        style={styles.title}
      >
        {getDepartmentName(queueQuery.departmentId)}
      </AppText>
      <QueueToolButtons queueQuery={queueQuery} />
      <InboxButton isOutlined={false} />
      <QueueMenu />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingBottom: spacing.xs,
    backgroundColor: colors.surface,
  },
  avatar: { marginEnd: spacing.sm },
  title: { flex: 1 },
});
