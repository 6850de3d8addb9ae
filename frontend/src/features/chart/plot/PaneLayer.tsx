import { View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { RIGHT_MARGIN } from './frame';
import { UNITS_PER_POINT } from './pen';
import { plotStyles } from './plot-styles';
import { sweepTo, type PaneScene, type Sweep } from './scene';
import type { Camera } from './use-camera';
import { ValueAxis } from './ValueAxis';
import { visibleRange } from './viewport';

interface Props {
  pane: PaneScene;
  sweep: Sweep;
  camera: Camera;
  gutter: number;
  /** A worklet. */
  redraw(): void;
}

/** One pane's paths and axis, which follow the camera without React. */
export function PaneLayer({ pane, sweep, camera: { back, count }, gutter, redraw }: Props) {
  const { id, summary, top, height, above, slack, extent, drawn, shapes, range: anchored } = pane;
  const range = useSharedValue(anchored);

  useAnimatedReaction(
    () => visibleRange(extent, { back: back.get(), count: count.get() }),
    (now) => {
      const before = range.get();
      if (now.low === before.low && now.high === before.high) return;
      range.set(now);
      const stretch = (anchored.high - anchored.low) / (now.high - now.low);
      if (now.low < drawn.low || now.high > drawn.high || stretch > 1 + slack) redraw();
    },
  );

  const motion = useAnimatedStyle(() => {
    const { low, high } = range.get();
    return {
      transform: [
        ...sweepTo({ back: back.get(), count: count.get() }, sweep),
        { translateY: ((low - anchored.low) / (high - low)) * height },
        { scaleY: (anchored.high - anchored.low) / (high - low) },
      ],
    };
  });

  const size = { width: sweep.drawnWidth, height: height + 2 * above };
  const place = {
    left: -sweep.left,
    top: -above,
    transformOrigin: `${sweep.left + sweep.width}px ${above + height}px`,
  };
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={[plotStyles.clip, { top, height, width: sweep.width + RIGHT_MARGIN }]}
      >
        <Animated.View style={[plotStyles.moving, size, place, motion]}>
          <Svg {...size} viewBox={`0 0 ${size.width * UNITS_PER_POINT} ${size.height * UNITS_PER_POINT}`}>
            {shapes.map(({ id: shapeId, fill = 'none', ...shape }) => (
              <Path key={shapeId} testID={`${id}-${shapeId}`} fill={fill} strokeLinejoin="bevel" {...shape} />
            ))}
          </Svg>
        </Animated.View>
      </View>
      <ValueAxis pane={pane} range={range} gutter={gutter} />
    </>
  );
}
