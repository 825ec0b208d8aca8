import { i18n } from '../i18n';

/**
 * Returns duties followed by a line for each of skillIds, with one line for all software.
 * A line that duties already has is not repeated. The last argument is the result of useSkills.
 */
export function appendDutyLines(duties, skillIds, { skills: vocabulary, getSkillLabel }) {
    const isSoftware = skillId => vocabulary[skillId].kind === 'software';
    const names = skillIds.filter(isSoftware).map(getSkillLabel).join(', ');
    const lines = [
        ...skillIds.filter(id => !isSoftware(id)).map(id => i18n.t(`resume:duties.phrases.${id}`)),
        names && i18n.t('resume:duties.software', { names }),
    ];
    const existingLines = duties.split('\n').map(line => line.trim());
    const newLines = lines.filter(line => !existingLines.includes(line));
    return [duties.trimEnd(), ...newLines].filter(Boolean).join('\n');
}
