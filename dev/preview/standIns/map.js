// A schematic map with the interface of src/adapters/map.js. Drag to pan and scroll to zoom.
import { createContext, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../src/theme';
import { controls } from '../../controls';
import { SchematicTerrain } from './SchematicTerrain';

const KM_PER_DEGREE = 111.195;
// The length of a degree of longitude relative to a degree of latitude, in Seoul.
const LNG_SCALE = 0.793;
const TERRAIN_ANCHOR = { lat: 37.59, lng: 126.87 };

const ProjectionContext = createContext(null);

function useCamera(viewport, size, onViewportChange) {
    const [camera, setCamera] = useState(null);
    useEffect(() => {
        if (size) {
            const pixelsPerDegree = Math.min(
                size.height / viewport.latSpan,
                size.width / (viewport.lngSpan * LNG_SCALE),
            );
            setCamera({ lat: viewport.lat, lng: viewport.lng, pixelsPerDegree });
        }
    }, [size, viewport]);

    const reportViewport = useEffectEvent(({ lat, lng, pixelsPerDegree }) =>
        onViewportChange?.({
            lat,
            lng,
            latSpan: size.height / pixelsPerDegree,
            lngSpan: size.width / (pixelsPerDegree * LNG_SCALE),
        }),
    );
    useEffect(() => {
        if (camera) {
            reportViewport(camera);
        }
    }, [camera]);
    return [camera, setCamera];
}

function MapView({ viewport, circle, onViewportChange, onPress, children }) {
    const { isDark } = useTheme();
    const [size, setSize] = useState(null);
    const [camera, setCamera] = useCamera(viewport, size, onViewportChange);
    const hasDraggedRef = useRef(false);

    const projectPosition = ({ lat, lng }) => ({
        x: size.width / 2 + (lng - camera.lng) * camera.pixelsPerDegree * LNG_SCALE,
        y: size.height / 2 - (lat - camera.lat) * camera.pixelsPerDegree,
    });
    const offsetCentre = (x, y) => ({
        lat: camera.lat - y / camera.pixelsPerDegree,
        lng: camera.lng + x / (camera.pixelsPerDegree * LNG_SCALE),
    });

    function handlePointerMove({ buttons, movementX, movementY }) {
        hasDraggedRef.current = buttons > 0;
        if (buttons > 0) {
            setCamera({ ...camera, ...offsetCentre(-movementX, -movementY) });
        }
    }

    function handleClick({ nativeEvent: { offsetX, offsetY } }) {
        if (!hasDraggedRef.current) {
            onPress?.(offsetCentre(offsetX - size.width / 2, offsetY - size.height / 2));
        }
    }

    function handleWheel({ deltaY }) {
        setCamera({ ...camera, pixelsPerDegree: camera.pixelsPerDegree * 0.998 ** deltaY });
    }

    function handleLayout({ nativeEvent: { layout } }) {
        // A covered screen has no size in the browser.
        if (layout.width > 0 && (layout.width !== size?.width || layout.height !== size?.height)) {
            setSize(layout);
        }
    }

    return (
        <View style={styles.map} onLayout={handleLayout}>
            {camera && (
                <ProjectionContext value={projectPosition}>
                    <View
                        testID="map"
                        dataSet={{ centre: `${camera.lat},${camera.lng}` }}
                        style={StyleSheet.absoluteFill}
                        onPointerMove={handlePointerMove}
                        onClick={handleClick}
                        onWheel={handleWheel}
                    >
                        <SchematicTerrain
                            origin={projectPosition(TERRAIN_ANCHOR)}
                            pixelsPerDegree={camera.pixelsPerDegree}
                            isDark={isDark}
                        >
                            {circle && (
                                <circle
                                    cx={projectPosition(circle).x}
                                    cy={projectPosition(circle).y}
                                    r={(circle.radiusKm / KM_PER_DEGREE) * camera.pixelsPerDegree}
                                    fill={`${circle.color}12`}
                                    stroke={`${circle.color}66`}
                                />
                            )}
                        </SchematicTerrain>
                    </View>
                    {children}
                </ProjectionContext>
            )}
        </View>
    );
}

function MapMarker({ position, label, zIndex, onPress, children }) {
    const { x, y } = useContext(ProjectionContext)(position);
    return (
        <Pressable
            role={onPress ? 'button' : 'img'}
            aria-label={label}
            onPress={onPress}
            style={[styles.marker, { left: x, top: y, zIndex }]}
        >
            {children}
        </Pressable>
    );
}

export const map = {
    get isAvailable() {
        return controls.getValues().mapsKey === 'present';
    },
    MapView,
    MapMarker,
};

const styles = StyleSheet.create({
    map: { position: 'absolute', inset: 0, overflow: 'hidden' },
    marker: { position: 'absolute', width: 'max-content', transform: 'translate(-50%, -50%)' },
});
