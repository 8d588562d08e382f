import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Modal, Platform, View } from 'react-native';
import { Overlays, useIsTopmost } from '@/shared/components';
import { useReducedMotion } from '@/shared/device';
import { navigationRef } from '@/shared/routes';
import { makeStyles } from '@/styles';
import { closeViewer, useViewing } from '../../services/viewer';
import { Stage } from './Stage';

/** Shows whatever `openViewer` was last given, over the whole app. A sheet that can open it holds one of its own. */
export function Viewer(): ReactElement | null {
  const styles = useStyles();
  const viewing = useViewing(({ current }) => current);
  const isTopmost = useIsTopmost('viewer');
  // In a browser a modal ignores Escape until its fade has ended.
  const isStill = useReducedMotion() || Platform.OS === 'web';

  useEffect(() => {
    const stopListening = navigationRef.addListener('state', closeViewer);
    return () => {
      stopListening();
      closeViewer();
    };
  }, []);

  if (!viewing || !isTopmost) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={isStill ? 'none' : 'fade'}
      aria-label="Viewer"
      onRequestClose={closeViewer}
    >
      <StatusBar style="light" />
      <View onAccessibilityEscape={closeViewer} style={styles.stage}>
        <Stage viewing={viewing} />
      </View>
      <Overlays />
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage },
}));
