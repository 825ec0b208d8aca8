export function JournalRuntime() {
    return null;
}
