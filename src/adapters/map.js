// Google Maps renders the map; the app supplies the markers' content.
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

// A marker is a bitmap of its children. Tracking them continuously makes the map stutter.
const MARKER_TRACKING_MS = 400;
const CAMERA_ANIMATION_MS = 250;

function buildCoordinate({ lat, lng }) {
    return { latitude: lat, longitude: lng };
}

function buildRegion(viewport) {
    return {
        ...buildCoordinate(viewport),
        latitudeDelta: viewport.latSpan,
        longitudeDelta: viewport.lngSpan,
    };
}

function parseCoordinate({ latitude, longitude }) {
    return { lat: latitude, lng: longitude };
}

/**
 * A viewport is {lat, lng, latSpan, lngSpan}. The camera fits each new `viewport` object and
 * reports what it shows through onViewportChange. circle is {lat, lng, radiusKm, color}.
 */
function MapView({ viewport, circle, onViewportChange, onPress, children }) {
    const mapRef = useRef(null);
    // Before onMapReady, Android drops a camera command and iOS fits it to a view without a size.
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
        if (isReady) {
            mapRef.current.animateToRegion(buildRegion(viewport), CAMERA_ANIMATION_MS);
        }
    }, [isReady, viewport]);

    function handleRegionChange(region) {
        const spans = { latSpan: region.latitudeDelta, lngSpan: region.longitudeDelta };
        onViewportChange?.({ ...parseCoordinate(region), ...spans });
    }

    function handlePress({ nativeEvent }) {
        // A marker press also reaches the map.
        if (nativeEvent.action !== 'marker-press') {
            onPress?.(parseCoordinate(nativeEvent.coordinate));
        }
    }

    return (
        <NativeMapView
            ref={mapRef}
            provider={PROVIDER_GOOGLE}
            style={StyleSheet.absoluteFill}
            initialRegion={buildRegion(viewport)}
            moveOnMarkerPress={false}
            pitchEnabled={false}
            rotateEnabled={false}
            toolbarEnabled={false}
            onMapReady={() => setIsReady(true)}
            onRegionChangeComplete={handleRegionChange}
            onPress={handlePress}
        >
            {circle && (
                <Circle
                    center={buildCoordinate(circle)}
                    radius={circle.radiusKm * 1000}
                    strokeColor={`${circle.color}66`}
                    fillColor={`${circle.color}12`}
                />
            )}
            {children}
        </NativeMapView>
    );
}

/** Draws children centred on position. Change its key to redraw it. */
function MapMarker({ position, label, zIndex, onPress, children }) {
    const [isTracking, setIsTracking] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
        return () => clearTimeout(timer);
    }, []);
    return (
        <Marker
            coordinate={buildCoordinate(position)}
            anchor={{ x: 0.5, y: 0.5 }}
            accessibilityLabel={label}
            tracksViewChanges={isTracking}
            zIndex={zIndex}
            onPress={onPress}
        >
            {children}
        </Marker>
    );
}

/** Mounting MapView without a key crashes on Android, so callers check isAvailable. */
export function createMapAdapter(config) {
    return { isAvailable: Boolean(config.googleMapsKey), MapView, MapMarker };
}
