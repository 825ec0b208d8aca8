import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    FilterChip,
    HStack,
    QueryList,
    SearchInput,
    StatePlaceholder,
} from '../../../components/ui';
import { useEnumOptions } from '../../../hooks/useEnumOptions';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { i18n } from '../../../i18n';
import { generatedApi } from '../../../services/generated/endpoints';
import { formatDate, joinDetails } from '../../../utils/formatting';

/** @param {import('../../../services/generated/types').AdminQuestion} question */
export function describeQuestion({ topic, lastQuizDate }) {
    const usage = lastQuizDate
        ? i18n.t('quiz:bank.usedOn', { date: formatDate(lastQuizDate) })
        : i18n.t('quiz:bank.unused');
    return joinDetails(i18n.t(`StudyTopic.${topic}`), usage);
}

/** The searchable question bank. filterChip appears beside the topic filter. */
export function QuestionBankList({ isPublished, header, filterChip, ...listProps }) {
    const { t } = useTranslation('quiz');
    const navigation = useNavigation();
    const topicOptions = useEnumOptions('StudyTopic');
    const [search, setSearch] = useState('');
    const [topic, setTopic] = useState();
    const query = usePaginatedQuery(generatedApi.endpoints.listQuestions, {
        search,
        topic,
        isPublished,
    });
    const isFiltered = search !== '' || topic !== undefined || isPublished !== undefined;
    return (
        <QueryList
            query={query}
            header={
                <>
                    {header}
                    <SearchInput placeholder={t('bank.search')} onSearch={setSearch} />
                    <HStack gap="sm" isWrapping>
                        <FilterChip
                            label={t('editor.topic')}
                            options={topicOptions}
                            value={topic}
                            onChange={setTopic}
                        />
                        {filterChip}
                    </HStack>
                </>
            }
            empty={
                <StatePlaceholder
                    title={t(isFiltered ? 'bank.noResults' : 'bank.empty')}
                    actionLabel={t('bank.write')}
                    onAction={() => navigation.navigate('QuestionEditor')}
                />
            }
            {...listProps}
        />
    );
}
