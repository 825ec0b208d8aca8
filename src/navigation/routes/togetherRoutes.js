import { AdminReportsScreen } from '../../screens/admin/reports/AdminReportsScreen';
import { BlockedUsersScreen } from '../../screens/together/BlockedUsersScreen';
import { EditPostScreen } from '../../screens/together/editor/EditPostScreen';
import { NewPostScreen } from '../../screens/together/editor/NewPostScreen';
import { PostDetailScreen } from '../../screens/together/postDetail/PostDetailScreen';

export const togetherRoutes = [
    {
        name: 'PostDetail',
        getComponent: () => PostDetailScreen,
        getId: ({ params }) => params.postId,
    },
    { name: 'NewPost', getComponent: () => NewPostScreen },
    { name: 'EditPost', getComponent: () => EditPostScreen },
    { name: 'BlockedUsers', getComponent: () => BlockedUsersScreen },
];

export const togetherAdminRoutes = [
    { name: 'AdminReports', getComponent: () => AdminReportsScreen },
];
