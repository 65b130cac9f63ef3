import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { CenteredContent } from '../../../components/CenteredContent';
import { PdfViewer } from '../../../components/pdf/PdfViewer';
import { Screen } from '../../../components/Screen';
import { StateMessage } from '../../../components/StateMessage';
import { queryKeys } from '../../../config/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';
import { useErrorMessages } from '../../../hooks/useErrorMessages';

function LocalImage({ page }) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  return (
    <GestureHandlerRootView
      style={styles.imageArea}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      <ResumableZoom>
        <Image
          accessible
          accessibilityLabel={page.name}
          source={{ uri: page.uri }}
          cachePolicy="none"
          contentFit="contain"
          allowDownscaling={false}
          style={{ width, height }}
        />
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}

function UnreadablePdf({ error }) {
  const { t } = useTranslation('documents');
  const { getErrorMessage } = useErrorMessages();
  return (
    <CenteredContent>
      <StateMessage
        icon="file-alert-outline"
        tone="danger"
        title={t('submit.noPreview')}
        message={getErrorMessage(error)}
      />
    </CenteredContent>
  );
}

function LocalPdf({ page }) {
  const { fileTransfer } = useServices();
  const insets = useSafeAreaInsets();
  const contentQuery = useQuery({
    queryKey: queryKeys.fileContent(page.uri),
    queryFn: async () => ({ base64: await fileTransfer.readBase64(page.uri) }),
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <PdfViewer
      title={page.name}
      contentQuery={contentQuery}
      bottomInset={insets.bottom}
      ErrorComponent={UnreadablePdf}
    />
  );
}

/** A picked page at full size, so that the user can check it before it leaves the phone. */
export function PagePreview({ page, onClose }) {
  const { t } = useTranslation();
  const closeAction = {
    icon: 'close',
    label: t('documents:submit.closePreview'),
    onPress: onClose,
  };

  return (
    <Modal
      aria-label={page.name}
      onRequestClose={onClose}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Screen title={page.name} actions={[closeAction]} background="track">
        {page.isImage ? <LocalImage page={page} /> : <LocalPdf page={page} />}
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  imageArea: { flex: 1, overflow: 'hidden' },
});
