/* eslint-disable no-alert -- Browser dialogs represent the phone's system screens. */

export const links = {
    openUrl: async url => window.open(url, '_blank', 'noopener'),
    dialNumber: async phoneNumber => window.alert(`The phone dials ${phoneNumber}.`),
    openAppSettings: async () => window.alert("The phone opens the app's system settings."),
};

export const share = {
    shareText: async message => window.alert(message),
    shareFile: ({ uri }) => links.openUrl(uri),
};
