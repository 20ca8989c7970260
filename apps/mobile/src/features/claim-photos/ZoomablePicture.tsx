import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { arrowsPan } from '../../platform/keyboard';
import { IconButton, makeStyles, radius, space } from '../../ui';
import { Picture, type Photo } from './Picture';
import { useT } from './strings';
import { gripOf, MOST_ZOOM, moved, WHOLE, type Grip, type Move, type Point } from './zoom';

const STEP = 2.5;
const DOUBLE_TAP_MS = 300;
const ARROW_STEP = 60;

/** Fills its parent. Pinch, double tap or use the buttons to zoom; drag or use the arrows to look around. */
export function ZoomablePicture({ photo, alt }: { photo: Photo; alt: string }) {
  const t = useT();
  const styles = useStyles();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [aspect, setAspect] = useState(1);
  const [zoom, setZoom] = useState(WHOLE);
  const touch = useRef<{ middle: Point; grip?: Grip; startedAt: number }>(undefined);
  const move = (how: Move) => setZoom((now) => moved(now, { ...frame, aspect }, how));

  function start({ nativeEvent }: GestureResponderEvent) {
    const { pageX, pageY, locationX, locationY, timestamp } = nativeEvent;
    const at = { x: locationX - frame.width / 2, y: locationY - frame.height / 2 };
    const isSecondTap = touch.current && timestamp - touch.current.startedAt < DOUBLE_TAP_MS;
    touch.current = { middle: { x: pageX - at.x, y: pageY - at.y }, startedAt: timestamp };
    if (isSecondTap) move({ factor: zoom.scale > 1 ? 0 : STEP, from: at });
    // Keeps Android's own views from taking the gesture over.
    return true;
  }

  function follow({ nativeEvent }: GestureResponderEvent) {
    if (!touch.current) return;
    const { middle, grip: from } = touch.current;
    const [first, second] = nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - middle.x,
      y: pageY - middle.y,
    }));
    const to = first && gripOf(first, second);
    touch.current.grip = to;
    if (from && to) move({ factor: from.spread ? to.spread / from.spread : 1, from, to });
  }

  /** A finger that lands or lifts shifts the grip's middle, which must not move the photo. */
  function regrip() {
    if (touch.current) touch.current.grip = undefined;
  }

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <View
      style={styles.viewer}
      {...arrowsPan((x, y) => move({ to: { x: -x * ARROW_STEP, y: -y * ARROW_STEP } }))}
    >
      <View
        style={styles.frame}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={start}
        onResponderStart={regrip}
        onResponderEnd={regrip}
        onResponderMove={follow}
      >
        <View style={[StyleSheet.absoluteFill, styles.photo, { transform }]}>
          <Picture full photo={photo} alt={alt} onAspect={setAspect} />
        </View>
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon={ZoomOut}
          label={t('zoomOut')}
          color={zoom.scale > 1 ? 'accent' : 'lineStrong'}
          onPress={() => move({ factor: 1 / STEP })}
        />
        <IconButton
          icon={ZoomIn}
          label={t('zoomIn')}
          color={zoom.scale < MOST_ZOOM ? 'accent' : 'lineStrong'}
          onPress={() => move({ factor: STEP })}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  viewer: { flex: 1 },
  // `touchAction` keeps a browser from zooming the whole page instead.
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.ground, touchAction: 'none' },
  // Touches go to the frame, so that their locations are in its terms.
  photo: { pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
