// Groups postings that would overlap on the map.
import Supercluster from 'supercluster';

const TILE_SIZE = 256;
// About the width of an hourly pay pin, which is the widest kind.
const CLUSTER_RADIUS = 80;
// Postings that are still grouped at this zoom share a building.
const MAX_ZOOM = 17;

/** Returns listGroups(viewport, mapWidth). A group is {id, lat, lng, postings, canSplit}. */
export function createPostingClusterer(postings) {
    const index = new Supercluster({
        extent: TILE_SIZE,
        radius: CLUSTER_RADIUS,
        maxZoom: MAX_ZOOM,
    });
    index.load(
        postings.map(posting => ({
            type: 'Feature',
            properties: { posting },
            geometry: { type: 'Point', coordinates: [posting.lng, posting.lat] },
        })),
    );

    function buildGroup(feature) {
        const [lng, lat] = feature.geometry.coordinates;
        const isCluster = Boolean(feature.properties.cluster);
        const leaves = isCluster ? index.getLeaves(feature.id, Infinity) : [feature];
        const groupPostings = leaves.map(leaf => leaf.properties.posting);
        return {
            id: `${groupPostings[0].id}/${groupPostings.length}`,
            lat,
            lng,
            postings: groupPostings,
            canSplit: isCluster && index.getClusterExpansionZoom(feature.id) <= MAX_ZOOM,
        };
    }

    return function listGroups({ lat, lng, latSpan, lngSpan }, mapWidth) {
        const zoom = Math.round(Math.log2((360 * mapWidth) / (TILE_SIZE * lngSpan)));
        // Twice the viewport, so that markers are in place when the user pans.
        const bounds = [lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan];
        return index.getClusters(bounds, Math.min(zoom, MAX_ZOOM)).map(buildGroup);
    };
}
