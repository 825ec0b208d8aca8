import { AdminHomeScreen } from '../../screens/admin/AdminHomeScreen';

export const adminHomeRoutes = [{ name: 'AdminHome', getComponent: () => AdminHomeScreen }];
