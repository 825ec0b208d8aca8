import Share from 'react-native-share';
import { share } from '../share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares a text and treats cancellation as success', () => {
    share.shareText('Implant team');

    expect(Share.open).toHaveBeenLastCalledWith({
        message: 'Implant team',
        failOnCancel: false,
    });
});

test('shares a file by its URI and type', () => {
    share.shareFile({ uri: 'file:///resume.pdf', type: 'application/pdf' });

    expect(Share.open).toHaveBeenLastCalledWith({
        url: 'file:///resume.pdf',
        type: 'application/pdf',
        failOnCancel: false,
    });
});
