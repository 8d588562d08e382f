import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Overlays } from '@/shared/components';
import { useReducedMotion } from '@/shared/device';
import { navigationRef } from '@/shared/routes';
import { makeStyles } from '@/styles';
import { closeViewer, useViewing } from '../../services/viewer';
import { ViewerStage } from './ViewerStage';

/** Shows whatever `openViewer` was last given, over the whole app. */
export function Viewer(): ReactElement | null {
  const styles = useStyles();
  const viewing = useViewing(({ current }) => current);
  const isStill = useReducedMotion();
  // Measured, because on Android the window's size leaves out the system bars.
  const [box, setBox] = useState<{ width: number; height: number }>();

  useEffect(() => {
    const stopListening = navigationRef.addListener('state', closeViewer);
    return () => {
      stopListening();
      closeViewer();
    };
  }, []);

  if (!viewing) return null;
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
      {/* Android gives a modal a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView>
        <View
          testID="viewer-stage"
          onAccessibilityEscape={closeViewer}
          onLayout={({ nativeEvent: { layout } }) => setBox({ width: layout.width, height: layout.height })}
          style={styles.stage}
        >
          {box && <ViewerStage viewing={viewing} box={box} />}
        </View>
      </GestureHandlerRootView>
      <Overlays />
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage },
}));
