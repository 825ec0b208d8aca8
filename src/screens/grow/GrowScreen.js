export function GrowScreen() {
    return null;
}
