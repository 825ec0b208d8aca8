// The posts of one category, or of all if category is undefined.
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    ChipGroup,
    FloatingButton,
    QueryList,
    SearchInput,
    SkeletonRows,
    StatePlaceholder,
} from '../../../components/ui';
import { useEnumOptions } from '../../../hooks/useEnumOptions';
import { PostRow } from './PostRow';
import { useBoardPosts } from './useBoardPosts';

const renderPost = ({ item }) => <PostRow post={item} />;

export function BoardSection({ category, feed, onChangeFeed }) {
    const { t } = useTranslation('together');
    const navigation = useNavigation();
    const feedOptions = useEnumOptions('BoardFeed');
    const searchInputRef = useRef(null);
    const [search, setSearch] = useState('');
    const postsQuery = useBoardPosts({ category, feed, search });
    const isFeedEmpty = !search && postsQuery.items?.length === 0;
    const openComposer = () => navigation.navigate('NewPost', { category });

    const header = (
        <>
            <SearchInput
                ref={searchInputRef}
                placeholder={t('board.search')}
                onSearch={setSearch}
            />
            <ChipGroup options={feedOptions} value={feed} isScrollable onChange={onChangeFeed} />
        </>
    );
    const noResults = (
        <StatePlaceholder
            expression="idle"
            tool="mirror"
            title={t('board.noResults.title')}
            description={t('board.noResults.description')}
            actionLabel={t('actions.clearSearch')}
            onAction={() => searchInputRef.current.clear()}
        />
    );
    const noPosts = (
        <StatePlaceholder
            title={t(`board.emptyTitles.${feed}`)}
            description={t('board.emptyDescription')}
            actionLabel={t('board.write')}
            onAction={openComposer}
        />
    );

    return (
        <>
            <QueryList
                query={postsQuery}
                renderItem={renderPost}
                header={header}
                skeleton={<SkeletonRows rowCount={4} lineCount={4} />}
                empty={search ? noResults : noPosts}
                hasFloatingButton
            />
            {!isFeedEmpty && (
                <FloatingButton
                    icon="pencil-outline"
                    label={t('board.post')}
                    onPress={openComposer}
                />
            )}
        </>
    );
}
