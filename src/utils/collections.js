/** Returns items without item if it is present, and with item appended otherwise. */
export function toggleItem(items, item) {
    return items.includes(item) ? items.filter(each => each !== item) : [...items, item];
}
