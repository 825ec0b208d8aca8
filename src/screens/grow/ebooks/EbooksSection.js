export function EbooksSection() {
    return null;
}
