import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, waitForRequestBodies } from '../../../__tests__/support/formActions';
import { pressControl } from '../../../__tests__/support/pressControl';
import { buildClinic } from '../../../__tests__/support/recruiterData';
import { mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import { ClinicVerificationScreen } from '../clinic/ClinicVerificationScreen';
import { RecruiterCareerScreen } from '../RecruiterCareerScreen';

const POSITION = { lat: 37.551, lng: 126.911 };

beforeEach(() => {
    mockApi.onGet('/clinic').reply(200, { clinic: buildClinic() });
    mockApi.onPut('/clinic').reply(200, buildClinic());
});

test.each(['rejected', 'revoked'])("shows the admin's reason to a %s clinic", async status => {
    const clinic = buildClinic({ status, reviewReason: 'The photo is blurred.' });
    mockApi.onGet('/clinic').reply(200, { clinic });

    await renderScreen(RecruiterCareerScreen);

    expect(await screen.findByText(/The photo is blurred/)).toBeOnTheScreen();
});

test('offers a new posting as soon as the approval arrives', async () => {
    const { emitEvent } = await renderScreen(RecruiterCareerScreen);
    await screen.findByText("We're checking your clinic");
    mockApi.onGet('/clinic').reply(200, { clinic: buildClinic({ status: 'approved' }) });

    await emitEvent({ type: 'notification.new', notificationId: 'notification-1' });

    expect(await screen.findByRole('button', { name: 'New posting' })).toBeOnTheScreen();
});

test('marks all six fields of an empty form as required', async () => {
    mockApi.onGet('/clinic').reply(200, { clinic: null });
    await renderScreen(ClinicVerificationScreen);

    await pressControl('Request verification');

    expect(await screen.findAllByText('This is required.')).toHaveLength(6);
});

test("shows the server's checksum error", async () => {
    const fields = { businessNumber: { code: 'invalid_business_number' } };
    mockApi.onPut('/clinic').reply(422, { code: 'validation_failed', fields });
    await renderScreen(ClinicVerificationScreen);

    await fillField('Business registration number', '1234567890');
    await pressControl('Request verification');

    expect(await screen.findByText(/This number isn't valid/)).toBeOnTheScreen();
});

test('submits the position that was tapped on the map', async () => {
    await renderScreen(ClinicVerificationScreen);

    fireEvent.press(await screen.findByTestId('map'), POSITION);
    await pressControl('Request verification');

    expect(await waitForRequestBodies('put')).toMatchObject([{ position: POSITION }]);
});

test("submits the device's position without a Maps key", async () => {
    const location = { requestPermission: async () => true, getPosition: async () => POSITION };
    await renderScreen(ClinicVerificationScreen, {
        adapters: { location, map: { isAvailable: false } },
    });

    await pressControl('My location');
    await pressControl('Request verification');

    expect(await waitForRequestBodies('put')).toMatchObject([{ position: POSITION }]);
});

test('links to the system settings when the camera is denied', async () => {
    const { adapters } = await renderScreen(ClinicVerificationScreen);
    adapters.photoPicker.pickPhotos.mockResolvedValue({ status: 'denied', photos: [] });

    await pressControl('Take photo');
    await pressControl('Open settings');

    expect(adapters.links.openAppSettings).toHaveBeenCalled();
});
