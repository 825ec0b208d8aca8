// Invented streets, parks and a river on a repeating tile. They depict no real place.
const TILE_SIZE = 400;
const TILE_LAT_DEGREES = 0.075;
const PALETTES = {
    light: { land: '#EEF1EE', road: '#FFFFFF', park: '#D3EAD2', water: '#C3E0F6' },
    dark: { land: '#1B2423', road: '#2B3736', park: '#1D3327', water: '#172C3D' },
};

/** origin is the pixel position of a fixed coordinate, so that the terrain moves with the map. */
export function SchematicTerrain({ origin, pixelsPerDegree, isDark, children }) {
    const palette = PALETTES[isDark ? 'dark' : 'light'];
    const scale = Math.max(1, (TILE_LAT_DEGREES * pixelsPerDegree) / TILE_SIZE);
    return (
        <svg width="100%" height="100%" aria-hidden>
            <pattern
                id="terrain"
                width={TILE_SIZE}
                height={TILE_SIZE}
                patternUnits="userSpaceOnUse"
                patternTransform={`translate(${origin.x} ${origin.y}) scale(${scale})`}
            >
                <path
                    d="M30 70l62-6 6 58-70 8zM262 24l74 4-4 62-58 6zM170 226l44-4 4 34-42 6z"
                    fill={palette.park}
                />
                <path
                    d="M0 318c90-36 130 34 220 22s110 6 180-22v36c-70 28-90 10-180 22S90 318 0 354z"
                    fill={palette.water}
                />
                <g fill="none" stroke={palette.road}>
                    <path
                        d="M120 0c14 140-14 260 0 400M300 0c-18 150 18 250 0 400M0 170c140-22 260 22 400 0"
                        strokeWidth="7"
                    />
                    <path
                        d="M16 0v400M206 0c8 130-8 270 0 400M362 0v400M0 44c150 10 250-10 400 0M0 112h400M0 268c130 12 270-12 400 0"
                        strokeWidth="3"
                    />
                </g>
            </pattern>
            <rect width="100%" height="100%" fill={palette.land} />
            <rect width="100%" height="100%" fill="url(#terrain)" />
            {children}
        </svg>
    );
}
