import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import {
    AppText,
    Card,
    CharacterView,
    HStack,
    ScrollToViewContext,
    VStack,
} from '../../../components/ui';
import { MOTION_DURATION_MS } from '../../../theme';

const ENTERING_ANIMATION = FadeInDown.duration(MOTION_DURATION_MS);

/** @param {{result: import('../../../services/generated/types').AnswerResult}} props */
export function AnswerFeedback({ result: { isCorrect, explanation } }) {
    const { t } = useTranslation('quiz');
    const scrollToView = useContext(ScrollToViewContext);
    const viewRef = useRef(null);
    const title = t(isCorrect ? 'feedback.correct' : 'feedback.incorrect');

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(`${title} ${explanation}`);
    }, [explanation, title]);

    return (
        <View ref={viewRef} collapsable={false} onLayout={() => scrollToView(viewRef.current)}>
            <Animated.View entering={ENTERING_ANIMATION}>
                <Card>
                    <HStack gap="sm">
                        <CharacterView
                            size={72}
                            expression={isCorrect ? 'happy' : 'worried'}
                            tool="mirror"
                        />
                        <VStack gap="xs" isFlexible>
                            <AppText variant="title" color={isCorrect ? 'brand' : 'foreground'}>
                                {title}
                            </AppText>
                            <AppText variant="secondary">{explanation}</AppText>
                        </VStack>
                    </HStack>
                </Card>
            </Animated.View>
        </View>
    );
}
