// Zooming, panning, paging and dismissal. All callbacks run on the UI thread.
import {
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
    useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../../theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;
const DISMISS_DISTANCE = 140;
// A release continues at its velocity for this long before its distance is judged.
const MOMENTUM_SECONDS = 0.15;

function animateTo(sharedValue, target) {
    'worklet';
    sharedValue.value = withTiming(target, { duration: MOTION_DURATION_MS });
}

/** Limits offset so that no gap opens between the zoomed photo's edge and the screen's. */
function clampOffset(offset, photoLength, screenLength) {
    'worklet';
    const limit = Math.max(0, (photoLength - screenLength) / 2);
    return clamp(offset, -limit, limit);
}

/** screen and photo are the {width, height} of the viewer and of the unzoomed photo at index. */
export function useViewerGestures({ screen, photo, index, photoCount, onIndexChange, onDismiss }) {
    const scale = useSharedValue(1);
    const offsetX = useSharedValue(0);
    const offsetY = useSharedValue(0);
    // A fractional photo index.
    const pagePosition = useSharedValue(index);
    const dismissOffset = useSharedValue(0);
    const dragMode = useSharedValue(null);

    function settleZoom(nextScale, x, y) {
        'worklet';
        animateTo(scale, nextScale);
        animateTo(offsetX, clampOffset(x, photo.width * nextScale, screen.width));
        animateTo(offsetY, clampOffset(y, photo.height * nextScale, screen.height));
    }

    function showPhoto(nextIndex) {
        'worklet';
        settleZoom(1, 0, 0);
        animateTo(pagePosition, nextIndex);
        scheduleOnRN(onIndexChange, nextIndex);
    }

    const pinch = usePinchGesture({
        onActivate: () => {
            'worklet';
            dragMode.value = 'move';
            animateTo(pagePosition, index);
            animateTo(dismissOffset, 0);
        },
        onUpdate: ({ scaleChange, focalX, focalY }) => {
            'worklet';
            const nextScale = clamp(scale.value * scaleChange, 1, MAX_SCALE);
            const growth = nextScale / scale.value - 1;
            // The point between the fingers stays in position.
            offsetX.value += (offsetX.value + screen.width / 2 - focalX) * growth;
            offsetY.value += (offsetY.value + screen.height / 2 - focalY) * growth;
            scale.value = nextScale;
        },
        onDeactivate: () => {
            'worklet';
            settleZoom(scale.value, offsetX.value, offsetY.value);
        },
    });

    const pan = usePanGesture({
        onBegin: () => {
            'worklet';
            dragMode.value = scale.value > 1 ? 'move' : null;
        },
        onUpdate: ({ changeX, changeY, translationX, translationY }) => {
            'worklet';
            if (dragMode.value === null && (translationX !== 0 || translationY !== 0)) {
                dragMode.value =
                    Math.abs(translationX) > Math.abs(translationY) ? 'page' : 'dismiss';
            }
            if (dragMode.value === 'move') {
                offsetX.value += changeX;
                offsetY.value += changeY;
            } else if (dragMode.value === 'page') {
                pagePosition.value = index - translationX / screen.width;
            } else {
                dismissOffset.value = translationY;
            }
        },
        onDeactivate: ({ translationX, translationY, velocityX, velocityY }) => {
            'worklet';
            const momentumX = velocityX * MOMENTUM_SECONDS;
            const momentumY = velocityY * MOMENTUM_SECONDS;
            if (dragMode.value === 'move') {
                settleZoom(scale.value, offsetX.value + momentumX, offsetY.value + momentumY);
            } else if (dragMode.value === 'page') {
                const step = clamp(Math.round(-(translationX + momentumX) / screen.width), -1, 1);
                showPhoto(clamp(index + step, 0, photoCount - 1));
            } else if (Math.abs(translationY + momentumY) > DISMISS_DISTANCE) {
                scheduleOnRN(onDismiss);
            } else {
                animateTo(dismissOffset, 0);
            }
        },
    });

    const doubleTap = useTapGesture({
        numberOfTaps: 2,
        maxDistance: MAX_TAP_DISTANCE,
        onActivate: ({ x, y }) => {
            'worklet';
            const nextScale = scale.value > 1 ? 1 : DOUBLE_TAP_SCALE;
            const growth = nextScale - 1;
            settleZoom(
                nextScale,
                (screen.width / 2 - x) * growth,
                (screen.height / 2 - y) * growth,
            );
        },
    });

    const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
    return { gesture, showPhoto, motion: { scale, offsetX, offsetY, pagePosition, dismissOffset } };
}
