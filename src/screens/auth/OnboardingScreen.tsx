import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getLocalisedName } from '../../../domain/language';
import EmblemArtwork from '../../assets/EmblemArtwork';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import ChoiceChips from '../../components/ChoiceChips';
import Column from '../../components/Column';
import FontScaleLimit from '../../components/FontScaleLimit';
import Row from '../../components/Row';
import { useChangeLanguage } from '../../hooks/useChangeLanguage';
import { useGovernorate } from '../../hooks/useGovernorate';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { LANGUAGE_OPTIONS } from '../../i18n/languageOptions';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useStores } from '../../stores/StoresContext';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import AmberBar from './AmberBar';

const RING_DIAMETERS = [280, 440, 600];
const MAX_TILE_SIZE = 140;

export default function OnboardingScreen({
  navigation,
}: AppScreenProps<'Onboarding'>): ReactNode {
  const { t, language } = useLocale();
  const insets = useSafeAreaInsets();
  const { preferencesStore } = useStores();
  const { settings } = useGovernorate();
  const changeLanguage = useChangeLanguage();
  const isLargeText = useIsLargeText();
  // The emblem shrinks on a short window, so that both buttons stay in view.
  const tileSize = Math.min(MAX_TILE_SIZE, useWindowDimensions().height / 6.5);
  const tileStyle = [styles.tile, { width: tileSize, height: tileSize }];

  const actions = (
    <Column gap="md">
      <Row role="radiogroup" style={styles.languages}>
        <ChoiceChips
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={changeLanguage}
        />
      </Row>
      <AppButton
        icon="log-in-outline"
        label={t('auth.signIn')}
        onPress={() => navigation.navigate('PhoneSignIn')}
      />
      <AppButton
        variant="secondary"
        label={t('auth.continueAsGuest')}
        onPress={() =>
          preferencesStore.getState().updatePreferences({ hasOnboarded: true })
        }
      />
      <AppText variant="caption" isCentered>
        {settings ? getLocalisedName(settings, language) : ' '}
      </AppText>
    </Column>
  );

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <View style={styles.emblem}>
            {RING_DIAMETERS.map(diameter => (
              <View
                key={diameter}
                style={[styles.ring, { width: diameter, height: diameter }]}
              />
            ))}
            <View style={[tileStyle, styles.tiltedTile]} />
            <View style={tileStyle}>
              <EmblemArtwork size={tileSize * 0.7} />
            </View>
          </View>
          <AppText variant="label" color="primaryText" isCentered>
            {t('auth.greeting')}
          </AppText>
          <AppText role="heading" variant="display" isCentered>
            {t('common.appName')}
          </AppText>
          <View style={styles.divider} />
          <AppText isCentered>{t('auth.tagline')}</AppText>
        </View>
        {!isLargeText && actions}
      </ScrollView>
      {isLargeText && (
        <View style={styles.pinnedActions}>
          <FontScaleLimit>{actions}</FontScaleLimit>
        </View>
      )}
      <AmberBar />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.xxl,
    overflow: 'hidden',
  },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xxl,
  },
  ring: {
    position: 'absolute',
    borderRadius: radii.circle,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.primary,
  },
  tiltedTile: {
    position: 'absolute',
    backgroundColor: colors.primaryBorder,
    transform: [{ rotate: '6deg' }, { scale: 1.08 }],
  },
  divider: {
    width: 60,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  pinnedActions: {
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  languages: { justifyContent: 'center' },
});
