import Share from 'react-native-share';

export const share = {
    shareText: message => Share.open({ message, failOnCancel: false }),
    shareFile: ({ uri, type }) => Share.open({ url: uri, type, failOnCancel: false }),
};
