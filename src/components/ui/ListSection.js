import { Children, Fragment } from 'react';
import { createStyles, spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { SectionHeader } from './SectionHeader';
import { Separator } from './Separator';
import { VStack } from './Stack';

/** Groups its children in one card with separators. It accepts the props of SectionHeader. */
export function ListSection({ footnote, children, ...headerProps }) {
    const styles = useStyles();
    return (
        <VStack gap="sm">
            {headerProps.title ? <SectionHeader {...headerProps} /> : null}
            <Card isPadded={false}>
                {Children.toArray(children).map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <Separator />}
                        {row}
                    </Fragment>
                ))}
            </Card>
            {footnote ? (
                <AppText variant="caption" style={styles.footnote}>
                    {footnote}
                </AppText>
            ) : null}
        </VStack>
    );
}

const useStyles = createStyles(() => ({
    footnote: { paddingHorizontal: spacing.xs },
}));
