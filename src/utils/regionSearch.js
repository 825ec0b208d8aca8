import { compactText } from './text';

/** Returns the districts whose names, aliases or province match every word of searchText. */
export function searchDistricts(regions, searchText) {
    const terms = searchText.split(/[\s,]+/).map(compactText);
    return Object.values(regions).filter(region => {
        const names = [region, regions[region.provinceCode]]
            .flatMap(({ nameKo, nameEn, aliases }) => [nameKo, nameEn, ...aliases])
            .map(compactText);
        return (
            region.level === 'district' &&
            terms.every(term => names.some(name => name.includes(term)))
        );
    });
}
