import { useNavigation } from '@react-navigation/native';

/** Returns showEbook(ebook, reason). The detail screen starts from ebook, so it opens offline too. */
export function useShowEbook() {
    const navigation = useNavigation();
    return (ebook, reason) =>
        navigation.push('EbookDetail', { ebookId: ebook.id, initialEbook: ebook, reason });
}
