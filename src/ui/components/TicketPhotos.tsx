import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTicketPhotoSource } from '@/hooks/useTicketPhotoSource';
import { commonText } from '@/i18n/common';
import { ticketConversationText as text } from '@/i18n/ticketConversation';
import { Button } from '@/ui/components/Button';
import { Icon } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const THUMBNAIL_SIZE = 84;

/** Fills its parent. It is cached in memory only, so that no private photo outlives a sign-out. */
function TicketPhoto({ path, isFullScreen }: { path: string; isFullScreen?: boolean }) {
  const { colors } = useTheme();
  const source = useTicketPhotoSource(path);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  if (status === 'failed') {
    return (
      <Column grow gap="md" align="center" justify="center">
        <Icon icon={ImageOff} color="textSecondary" />
        {isFullScreen && (
          <>
            <Typography color="textSecondary">{text.photoFailed}</Typography>
            <Button
              variant="secondary"
              label={commonText.retry}
              onPress={() => setStatus('loading')}
            />
          </>
        )}
      </Column>
    );
  }
  return (
    <Column grow justify="center">
      {status === 'loading' && <ActivityIndicator color={colors.textSecondary} />}
      <Image
        source={source}
        cachePolicy="memory"
        contentFit={isFullScreen ? 'contain' : 'cover'}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
    </Column>
  );
}

interface PhotoViewerProps {
  paths: string[];
  initialIndex: number;
  onClose: () => void;
}

function PhotoViewer({ paths, initialIndex, onClose }: PhotoViewerProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const path = paths[index];
  const insetStyle = { paddingTop: insets.top, paddingBottom: insets.bottom };
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Column grow style={[insetStyle, { backgroundColor: colors.background }]}>
        <Row justify="space-between" style={styles.viewerHeader}>
          <Typography role="heading" variant="label" aria-live="polite">
            {text.photo(index + 1, paths.length)}
          </Typography>
          <IconButton icon={X} label={commonText.close} onPress={onClose} />
        </Row>
        {path !== undefined && <TicketPhoto key={path} path={path} isFullScreen />}
        {paths.length > 1 && (
          <Row gap="xl" padding="md" justify="center">
            <IconButton
              variant="outlined"
              icon={ChevronLeft}
              label={text.previousPhoto}
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <IconButton
              variant="outlined"
              icon={ChevronRight}
              label={text.nextPhoto}
              isDisabled={index === paths.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </Row>
        )}
      </Column>
    </Modal>
  );
}

export function TicketPhotoThumbnail({ path, size }: { path: string; size: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.thumbnail, { width: size, height: size, backgroundColor: colors.border }]}>
      <TicketPhoto key={path} path={path} />
    </View>
  );
}

/** Thumbnails of a ticket's `photoUrls`; each opens full screen. */
export function TicketPhotos({ paths }: { paths: string[] }) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <Row gap="xs" wrap>
      {paths.map((path, index) => (
        <PressableSurface
          key={path}
          aria-label={text.photo(index + 1, paths.length)}
          onPress={() => setOpenIndex(index)}
        >
          <TicketPhotoThumbnail path={path} size={THUMBNAIL_SIZE} />
        </PressableSurface>
      ))}
      {openIndex !== null && (
        <PhotoViewer paths={paths} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: RADIUS.control, overflow: 'hidden' },
  viewerHeader: { padding: SPACING.xs, paddingStart: SPACING.lg },
});
