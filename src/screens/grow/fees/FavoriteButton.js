import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/ui';
import { generatedApi } from '../../../services/generated/endpoints';
import { sendOptimisticMutation } from '../../../store/optimisticMutation';
import { toggleItem } from '../../../utils/collections';

const { addFavoriteFee, getFavoriteFees, removeFavoriteFee } = generatedApi.endpoints;

/** Toggles a favorite at once and reverts on failure. The screen calls useGetFavoriteFeesQuery. */
export function FavoriteButton({ procedureCode, style }) {
    const { t } = useTranslation('fees');
    const dispatch = useDispatch();
    const isFavorite = getFavoriteFees.useQueryState().data?.procedureCodes.includes(procedureCode);

    function toggleFavorite() {
        dispatch(
            sendOptimisticMutation({
                query: getFavoriteFees,
                updateData: ({ procedureCodes }) => ({
                    procedureCodes: toggleItem(procedureCodes, procedureCode),
                }),
                mutation: isFavorite ? removeFavoriteFee : addFavoriteFee,
                mutationArguments: { procedureCode },
            }),
        );
    }

    return (
        <IconButton
            icon={isFavorite ? 'star' : 'star-outline'}
            color={isFavorite ? 'favorite' : 'inputBorder'}
            label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
            onPress={toggleFavorite}
            style={style}
        />
    );
}
