import { useSkills } from '../../hooks/useSkills';
import { createStyles } from '../../theme';
import { Badge, HStack } from '../ui';

/** Shows skills, in the brand colour where isHighlighted(skill) is true. */
export function SkillBadges({ skills, isHighlighted }) {
    const styles = useStyles();
    const { getSkillLabel } = useSkills();
    return (
        <HStack isWrapping style={styles.badges}>
            {skills.map(skill => (
                <Badge
                    key={skill}
                    label={getSkillLabel(skill)}
                    tone={isHighlighted(skill) ? 'brand' : 'neutral'}
                />
            ))}
        </HStack>
    );
}

const useStyles = createStyles(() => ({
    badges: { gap: 6 },
}));
