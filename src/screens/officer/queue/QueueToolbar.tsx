import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import FontScaleLimit from '../../../components/FontScaleLimit';
import { colors } from '../../../theme/colors';
import { sizes } from '../../../theme/metrics';

interface QueueToolbarProps {
  children: ReactNode;
}

/** The views and the selection's controls share its height, so starting a selection moves no row. */
export default function QueueToolbar({
  children,
}: QueueToolbarProps): ReactNode {
  return (
    <View style={styles.toolbar}>
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: sizes.appBar,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
});
