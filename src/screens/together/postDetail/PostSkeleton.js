import { HStack, Skeleton, SkeletonGroup, VStack } from '../../../components/ui';
import { radii } from '../../../theme';

function AuthorSkeleton({ avatarSize, lineWidth }) {
    return (
        <HStack gap="md">
            <Skeleton width={avatarSize} height={avatarSize} radius={radii.pill} />
            <VStack gap="sm" isFlexible>
                <Skeleton width="32%" />
                <Skeleton width={lineWidth} />
            </VStack>
        </HStack>
    );
}

export function PostSkeleton() {
    return (
        <SkeletonGroup>
            <VStack gap="sm">
                <Skeleton width={56} height={21} radius={radii.tag} />
                <Skeleton width="84%" height={28} />
            </VStack>
            <AuthorSkeleton avatarSize={40} lineWidth="44%" />
            <Skeleton />
            <Skeleton />
            <Skeleton width="62%" />
        </SkeletonGroup>
    );
}

export function CommentsSkeleton() {
    return (
        <SkeletonGroup>
            <AuthorSkeleton avatarSize={32} lineWidth="90%" />
            <AuthorSkeleton avatarSize={32} lineWidth="70%" />
        </SkeletonGroup>
    );
}
