import { controls } from '../../controls';

const HONGDAE_STATION = { lat: 37.5572, lng: 126.9245 };

const isGranted = async () => controls.getValues().locationPermission === 'granted';

export const location = {
    hasPermission: isGranted,
    requestPermission: isGranted,
    getPosition: async () => HONGDAE_STATION,
};
