import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { appendPhotos, MAX_PHOTO_COUNT } from '@/core/tickets';
import { usePermission } from '@/hooks/usePermission';
import { commonText } from '@/i18n/common';
import { SUPPORT_ERRORS } from '@/i18n/errors/support';
import { supportText } from '@/i18n/support';
import { useAdapters } from '@/providers/ServicesProvider';
import type { LocalFile, PermissionState } from '@/services/adapters';
import { Button } from '@/ui/components/Button';
import { GroupLabel } from '@/ui/components/Headings';
import { IconCircle } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { Notice } from '@/ui/components/Notice';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const text = supportText.photos;
const THUMBNAIL_SIZE = 88;

const SOURCES = [
  { source: 'camera', icon: Camera, label: text.camera, accessibilityLabel: text.takePhoto },
  { source: 'gallery', icon: Images, label: text.gallery, accessibilityLabel: text.pickPhotos },
] as const;

type PhotoSource = (typeof SOURCES)[number]['source'];

const CAMERA_NOTICES = {
  undetermined: { title: commonText.camera.requestTitle, message: text.cameraPurpose },
  denied: { title: commonText.camera.offTitle, message: text.cameraDenied },
  blocked: { title: commonText.camera.offTitle, message: text.cameraBlocked },
};

interface CameraAccessProps {
  state: Exclude<PermissionState, 'granted'>;
  onRequest: () => void;
}

function CameraAccess({ state, onRequest }: CameraAccessProps) {
  const { links } = useAdapters();
  const isBlocked = state === 'blocked';
  return (
    <>
      <Notice tone="neutral" icon={Camera} {...CAMERA_NOTICES[state]} />
      <Button
        variant="secondary"
        isCompact
        label={isBlocked ? commonText.openSettings : commonText.camera.allow}
        onPress={isBlocked ? links.openSettings : onRequest}
      />
    </>
  );
}

interface DraftPhotoProps {
  uri: string;
  removeLabel: string;
  onRemove: () => void;
}

function DraftPhoto({ uri, removeLabel, onRemove }: DraftPhotoProps) {
  const { colors } = useTheme();
  return (
    <View>
      <Image
        source={uri}
        cachePolicy="none"
        style={[styles.thumbnail, { backgroundColor: colors.border }]}
      />
      <PressableSurface aria-label={removeLabel} onPress={onRemove} style={styles.removeButton}>
        <IconCircle icon={X} size={28} color="background" background="textPrimary" />
      </PressableSurface>
    </View>
  );
}

interface PhotosFieldProps {
  photos: LocalFile[];
  onChange: (photos: LocalFile[]) => void;
}

export function PhotosField({ photos, onChange }: PhotosFieldProps) {
  const picker = useAdapters().photos;
  const camera = usePermission('camera');
  const [isCameraRequested, setIsCameraRequested] = useState(false);
  const [busySource, setBusySource] = useState<PhotoSource | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function addPhotos(source: PhotoSource): Promise<void> {
    setIsCameraRequested(false);
    const remainingCount = MAX_PHOTO_COUNT - photos.length;
    if (remainingCount === 0) return setErrorText(SUPPORT_ERRORS.too_many_photos);
    setErrorText(null);
    setBusySource(source);
    try {
      const files = source === 'camera' ? picker.takePhoto() : picker.pickPhotos(remainingCount);
      const result = appendPhotos(photos, await files);
      onChange(result.photos);
      if (result.problem) setErrorText(SUPPORT_ERRORS[result.problem]);
    } catch {
      setErrorText(text.unreadable);
    }
    setBusySource(null);
  }

  function selectSource(source: PhotoSource): void {
    if (source === 'camera' && camera.state !== 'granted') setIsCameraRequested(true);
    else void addPhotos(source);
  }

  async function requestCamera(): Promise<void> {
    if ((await camera.request()) === 'granted') await addPhotos('camera');
  }

  function removePhoto(removedIndex: number): void {
    setErrorText(null);
    onChange(photos.filter((_, index) => index !== removedIndex));
  }

  return (
    <Column gap="sm">
      <GroupLabel>{text.label(photos.length, MAX_PHOTO_COUNT)}</GroupLabel>
      {errorText && <Notice tone="error" title={errorText} />}
      {isCameraRequested && camera.state && camera.state !== 'granted' && (
        <CameraAccess state={camera.state} onRequest={requestCamera} />
      )}
      {photos.length > 0 && (
        <Row gap="sm" wrap>
          {photos.map(({ uri }, index) => (
            <DraftPhoto
              key={uri}
              uri={uri}
              removeLabel={text.remove(index + 1)}
              onRemove={() => removePhoto(index)}
            />
          ))}
        </Row>
      )}
      <Row gap="sm" wrap>
        {SOURCES.map(({ source, ...buttonProps }) => (
          <Button
            key={source}
            variant="secondary"
            isCompact
            isBusy={busySource === source}
            isDisabled={busySource !== null}
            onPress={() => selectSource(source)}
            style={styles.sourceButton}
            {...buttonProps}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.control },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    padding: SPACING.xs,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
  },
  sourceButton: { flexGrow: 1 },
});
