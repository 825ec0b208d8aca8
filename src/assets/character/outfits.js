/** The cap and tool props of CharacterView for each occupation. */
export const OUTFITS_BY_OCCUPATION = {
    hygienist: { cap: 'mint', tool: 'mirror' },
    assistant: { cap: 'pink', tool: 'brush' },
    coordinator: { cap: 'lavender', tool: 'chart' },
    technician: { cap: 'sky', tool: 'crown' },
    student: { cap: 'gold', tool: 'book' },
};
