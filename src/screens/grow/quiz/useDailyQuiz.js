import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useKstToday } from '../../../hooks/useKstToday';
import {
    generatedApi,
    useGetDailyQuizQuery,
    useSubmitQuizAnswerMutation,
} from '../../../services/generated/endpoints';

/** Returns the query of today's quiz, which reloads at 00:00 KST. */
export function useDailyQuizQuery() {
    const today = useKstToday();
    const query = useGetDailyQuizQuery();
    const { currentData, isError, isFetching, refetch } = query;
    const isOutdated = currentData !== undefined && currentData.date < today;

    useEffect(() => {
        if (isOutdated) {
            refetch();
        }
    }, [isOutdated, refetch]);

    // A successful response is always shown, because the device's clock can be ahead.
    return isOutdated && (isFetching || isError) ? { ...query, currentData: undefined } : query;
}

/** Returns submitAnswer(questionId, selectedIndex), which resolves to the answer's result. */
export function useSubmitAnswer(quizId) {
    const dispatch = useDispatch();
    const [submitQuizAnswer] = useSubmitQuizAnswerMutation();

    return async function submitAnswer(questionId, selectedIndex) {
        const quizAnswerRequest = { questionId, selectedIndex };
        const dailyQuiz = await submitQuizAnswer({ quizId, quizAnswerRequest }).unwrap();
        dispatch(generatedApi.util.updateQueryData('getDailyQuiz', undefined, () => dailyQuiz));
        return dailyQuiz.quiz.questions.find(({ id }) => id === questionId).result;
    };
}
