export function ParseJobWatcher() {
    return null;
}
