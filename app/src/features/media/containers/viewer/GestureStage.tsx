import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Viewing } from '../../services/viewer';
import { ViewerStage } from './ViewerStage';

/** Android gives a modal a window of its own, so the viewer brings its own gesture root and measures its own size. */
export function GestureStage({ viewing }: { viewing: Viewing }): ReactElement {
  const [box, setBox] = useState<{ width: number; height: number }>();
  return (
    <GestureHandlerRootView>
      <View
        testID="viewer-stage"
        onLayout={({ nativeEvent: { layout } }) => setBox({ width: layout.width, height: layout.height })}
        style={StyleSheet.absoluteFill}
      >
        {box && <ViewerStage viewing={viewing} box={box} />}
      </View>
    </GestureHandlerRootView>
  );
}
