import { OUTFITS_BY_OCCUPATION } from '../../assets/character/outfits';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Returns the character's {cap, tool} for the user's occupation. */
export function useOutfit() {
    return OUTFITS_BY_OCCUPATION[useCurrentUser().occupation] ?? OUTFITS_BY_OCCUPATION.hygienist;
}
