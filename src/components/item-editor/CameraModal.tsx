import { CameraView, type CameraType } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { ITEM_STRINGS } from '@/data/strings/itemEditorStrings';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useStores';
import { COLORS } from '@/theme/colors';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';

import { Banner } from '../common/adult/Banner';
import { Button, IconButton } from '../common/adult/Button';
import { FullScreenModal } from '../common/editor/FullScreenModal';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const SHUTTER_SIZE = 76;

interface Props {
  /** Receives the temporary file of the photo, at full size. */
  onCapture(photoUri: string): void;
  onClose(): void;
}

/** The viewfinder is square, as the picture is on a child's card. */
export function CameraModal({ onCapture, onClose }: Props): ReactElement {
  const { logger } = useServices();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [viewfinderSize, setViewfinderSize] = useState(0);
  const { isRunning, errorMessage, runAction } = useAsyncAction();
  const isDisabled = status !== 'ready' || isRunning;

  async function takePhoto(): Promise<void> {
    const photo = await cameraRef.current?.takePictureAsync();
    if (!photo) throw new Error('takePictureAsync returned no photo');
    onCapture(photo.uri);
    onClose();
  }

  return (
    <FullScreenModal title={ITEM_STRINGS.cameraTitle} onClose={onClose}>
      <View style={[styles.screen, { paddingBottom: insets.bottom + SPACING.xl }]}>
        <View
          style={styles.stage}
          onLayout={({ nativeEvent: { layout } }) =>
            setViewfinderSize(Math.min(layout.width, layout.height))
          }
        >
          <View style={[styles.viewfinder, { width: viewfinderSize, height: viewfinderSize }]}>
            {status === 'failed' ? (
              <View style={styles.placeholder}>
                <Icon name="videocam-off-outline" size={64} color={COLORS.inactive} />
              </View>
            ) : (
              <CameraView
                ref={cameraRef}
                facing={facing}
                // iOS maps a face-up device to portrait; this uses the last upright orientation.
                responsiveOrientationWhenOrientationLocked
                style={styles.camera}
                onCameraReady={() =>
                  setStatus((current) => (current === 'failed' ? current : 'ready'))
                }
                onMountError={(error) => {
                  logger.logError('Could not start the camera', error);
                  setStatus('failed');
                }}
              />
            )}
          </View>
        </View>
        {(status === 'failed' || errorMessage !== null) && (
          <View style={styles.failure}>
            <Banner kind="error" message={ITEM_STRINGS.cameraFailed}>
              {status === 'failed' && (
                <Button
                  variant="onTint"
                  label={COMMON_STRINGS.retry}
                  onPress={() => setStatus('starting')}
                />
              )}
            </Banner>
          </View>
        )}
        <View style={styles.controls}>
          <IconButton
            icon="camera-reverse"
            color={COLORS.white}
            accessibilityLabel={ITEM_STRINGS.flipCamera}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
          <Touchable
            accessibilityLabel={ITEM_STRINGS.takePhoto}
            disabled={isDisabled}
            onPress={() => void runAction(takePhoto)}
            style={({ pressed }) => [styles.shutter, (pressed || isDisabled) && styles.dimmed]}
          >
            <View style={styles.shutterCenter}>
              {isRunning && <ActivityIndicator color={COLORS.text} />}
            </View>
          </Touchable>
        </View>
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACING.lg, padding: SPACING.lg, backgroundColor: COLORS.text },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  viewfinder: { position: 'absolute', overflow: 'hidden', borderRadius: RADIUS.childCard },
  camera: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.secondaryText,
  },
  failure: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    paddingEnd: TOUCH_TARGET.adult + SPACING.xxl,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: COLORS.white,
    borderRadius: RADIUS.pill,
  },
  shutterCenter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.white,
  },
  dimmed: { opacity: 0.5 },
});
