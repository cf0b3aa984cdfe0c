import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../../domain/geography/coordinates';
import { parseStoredServiceArea } from '../../../domain/geography/serviceArea';
import type { PublicSettings } from '../../../domain/settings/settings';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import type { CameraRegion } from '../../platform/views';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';
import { createUniqueId } from '../../utils/createUniqueId';
import AppText from '../AppText';
import Column from '../Column';
import InlineNotice from '../feedback/InlineNotice';
import FontScaleLimit from '../FontScaleLimit';
import {
  useRevealOnFocus,
  type FocusRef,
} from '../layout/useFocusedFieldReveal';
import Row from '../Row';
import { useFontScale } from '../useFontScale';
import LocateButton from './LocateButton';
import MapFrame from './MapFrame';
import { formatCoordinates, getRegionAround } from './mapRegions';

/** It grows with the text of `mapOverlay`, which must not cover the pin. */
const MIN_FULL_BLEED_HEIGHT = 160;

type PositionRequest = 'initial' | 'manual';

interface LocationPickerProps {
  settings: PublicSettings;
  /** When null, the pin is at the governorate's centre and the picker asks for the device's position. */
  value: Coordinates | null;
  errorText?: string | null;
  focusRef?: FocusRef;
  /** The map spans the screen's width, and the height that the rest of its `ScrollContent` leaves. */
  isFullBleed?: boolean;
  /** The user is not at the location, so the pin does not start at the device's position. */
  isRemoteLocation?: boolean;
  mapOverlay?: ReactNode;
  /** `isApproximate` is true for a device position that is too uncertain to use unchecked. */
  onChange(value: Coordinates, isApproximate: boolean): void;
  /** Follows the `onChange` that sets the device's position without an action of the user. */
  onInitialPosition?(value: Coordinates): void;
}

export default function LocationPicker({
  settings,
  value,
  errorText,
  focusRef,
  isFullBleed = false,
  isRemoteLocation = false,
  mapOverlay,
  onChange,
  onInitialPosition,
}: LocationPickerProps): ReactNode {
  const { t } = useLocale();
  const minHeight =
    MIN_FULL_BLEED_HEIGHT * Math.min(useFontScale(), maxFontScales.bar);
  const { MapView } = useDependencies().views;
  const viewRef = useRevealOnFocus(focusRef);
  const pin = value ?? settings.center;
  const [region, setRegion] = useState<CameraRegion>(() =>
    getRegionAround(pin, value ? 'street' : 'district'),
  );
  const [isPinApproximate, setIsPinApproximate] = useState(false);
  const serviceArea = useMemo(
    () => parseStoredServiceArea(settings.serviceArea),
    [settings.serviceArea],
  );
  // A position can arrive seconds late. It must not move a pin that the user has since placed or confirmed.
  const pendingRequest = useRef<PositionRequest | null>(null);

  const { locateDevice, isLocating, failure } = useDevicePosition(
    (position, isApproximate) => {
      if (pendingRequest.current) {
        setRegion({
          ...getRegionAround(position, isApproximate ? 'district' : 'street'),
          moveId: createUniqueId(),
        });
        setIsPinApproximate(isApproximate);
        onChange(position, isApproximate);
      }
      if (pendingRequest.current === 'initial') {
        onInitialPosition?.(position);
      }
    },
  );

  function movePinToDevice(request: PositionRequest): void {
    pendingRequest.current = request;
    locateDevice();
  }

  function movePin(coordinates: Coordinates): void {
    pendingRequest.current = null;
    setIsPinApproximate(false);
    onChange(coordinates, false);
  }

  const placeInitialPin = useEffectEvent(() => {
    if (value === null && !isRemoteLocation) {
      movePinToDevice('initial');
    }
  });
  useEffect(() => {
    placeInitialPin();
    return () => {
      pendingRequest.current = null;
    };
  }, []);

  const mapContent = (
    <>
      <MapView
        accessibilityLabel={t('location.map')}
        region={region}
        serviceArea={serviceArea}
        pin={pin}
        pinAccessibilityLabel={t('location.pin')}
        isInteractive
        onPinChange={movePin}
      />
      {mapOverlay}
      <LocateButton
        isLocating={isLocating}
        onPress={() => movePinToDevice('manual')}
      />
    </>
  );
  return (
    <Column
      ref={viewRef}
      collapsable={false}
      gap="sm"
      style={isFullBleed && styles.growing}
    >
      {isFullBleed ? (
        <View style={[styles.growing, styles.fullBleedMap, { minHeight }]}>
          {mapContent}
        </View>
      ) : (
        <MapFrame height={260}>{mapContent}</MapFrame>
      )}
      <FontScaleLimit>
        <Row isJustified isWrapping style={styles.caption}>
          <AppText variant="secondary" style={styles.hint}>
            {t('location.dragHint')}
          </AppText>
          <AppText variant="caption">{formatCoordinates(pin)}</AppText>
        </Row>
      </FontScaleLimit>
      {errorText ? <InlineNotice tone="danger" text={errorText} /> : null}
      {failure && <InlineNotice text={t(`location.${failure}`)} />}
      {isPinApproximate && (
        <InlineNotice tone="primary" text={t('location.approximate')} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  fullBleedMap: {
    marginHorizontal: -spacing.lg,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  hint: { flexShrink: 1 },
  caption: { rowGap: 0 },
});
