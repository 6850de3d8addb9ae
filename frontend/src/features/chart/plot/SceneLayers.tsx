import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DATE_AXIS_HEIGHT, RIGHT_MARGIN, type Frame } from './frame';
import { PaneLayer } from './PaneLayer';
import { PLOT_TEXT, plotStyles } from './plot-styles';
import { hasDrifted, sweepTo, type Scene } from './scene';
import type { Camera } from './use-camera';

const DATE_WIDTH = 60;

/** Mounted afresh for each anchor, so that new paths and the transform that places them appear in the same frame. */
export function SceneLayers({ scene, frame, camera }: { scene: Scene; frame: Frame; camera: Camera }) {
  const { sweep } = scene;
  const { back, count, anchorHere } = camera;
  const asked = useSharedValue(false);

  const redraw = () => {
    'worklet';
    if (asked.get()) return;
    asked.set(true);
    scheduleOnRN(anchorHere);
  };

  useAnimatedReaction(
    () => hasDrifted({ back: back.get(), count: count.get() }, sweep.anchor),
    (drifted) => (drifted ? redraw() : asked.set(false)),
  );
  const motion = useAnimatedStyle(() => ({ transform: sweepTo({ back: back.get(), count: count.get() }, sweep) }));

  const place = { left: -sweep.left, width: sweep.drawnWidth, transformOrigin: `${sweep.left + sweep.width}px 0px` };
  return (
    <>
      {scene.panes.map((pane) => (
        <PaneLayer key={pane.id} pane={pane} sweep={sweep} camera={camera} gutter={frame.gutter} redraw={redraw} />
      ))}
      <View
        testID="date-axis"
        aria-hidden
        style={[plotStyles.clip, styles.axis, { top: frame.height, width: frame.width + RIGHT_MARGIN }]}
      >
        <Animated.View style={[plotStyles.moving, styles.axis, place, motion]}>
          {scene.dates.map(({ x, text }, order) => (
            <Text key={order} {...PLOT_TEXT} style={[plotStyles.text, styles.date, { left: x - DATE_WIDTH / 2 }]}>
              {text}
            </Text>
          ))}
        </Animated.View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  axis: { height: DATE_AXIS_HEIGHT },
  date: { position: 'absolute', top: 3, width: DATE_WIDTH, textAlign: 'center' },
});
